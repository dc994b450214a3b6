export { AutoDownloadScreen as default } from "../../../src/media/settings/AutoDownloadScreen";
