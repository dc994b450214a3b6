import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { FileIcon } from "phosphor-react-native/src/icons/File";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";

import { i18n } from "../../i18n/i18n";
import { showActionSheet } from "../../ui/overlays/actionSheetStore";
import type { AttachmentSource } from "./useStagedAttachments";

const ICONS_BY_SOURCE = {
  library: ImagesIcon,
  image: CameraIcon,
  video: VideoCameraIcon,
  documents: FileIcon,
};

export const VISUAL_SOURCES: AttachmentSource[] = ["library", "image", "video"];

export function showAttachmentSources(
  sources: AttachmentSource[],
  onSelect: (source: AttachmentSource) => void,
): void {
  showActionSheet({
    title: i18n.t("attachments.add", { ns: "media" }),
    actions: sources.map((source) => ({
      icon: ICONS_BY_SOURCE[source],
      label: i18n.t(`sources.${source}`, { ns: "media" }),
      onPress: () => onSelect(source),
    })),
  });
}
