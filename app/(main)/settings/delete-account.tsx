export { DeleteAccountScreen as default } from "../../../src/settings/DeleteAccountScreen";
