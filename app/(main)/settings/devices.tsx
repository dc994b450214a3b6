export { DevicesScreen as default } from "../../../src/settings/devices/DevicesScreen";
