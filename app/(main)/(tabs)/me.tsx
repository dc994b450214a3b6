export { MeScreen as default } from "../../../src/shell/MeScreen";
