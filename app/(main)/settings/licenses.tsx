export { LicensesScreen as default } from "../../../src/settings/about/LicensesScreen";
