export { MediaViewerScreen as default } from "../../src/media/viewer/MediaViewerScreen";
