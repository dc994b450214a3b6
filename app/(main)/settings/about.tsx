export { AboutScreen as default } from "../../../src/settings/about/AboutScreen";
