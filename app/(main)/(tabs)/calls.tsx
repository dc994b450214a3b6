export { CallsScreen as default } from "../../../src/shell/CallsScreen";
