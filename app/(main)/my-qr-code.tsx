export { QrCodeScreen as default } from "../../src/profile/QrCodeScreen";
