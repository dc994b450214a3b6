import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { FileIcon } from "phosphor-react-native/src/icons/File";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../ui/IconButton";
import { showActionSheet } from "../../ui/overlays/actionSheetStore";
import type { StagedAttachments } from "./useStagedAttachments";

const SOURCES = [
  { source: "library", icon: ImagesIcon },
  { source: "image", icon: CameraIcon },
  { source: "video", icon: VideoCameraIcon },
  { source: "documents", icon: FileIcon },
] as const;

interface AttachButtonProps {
  attachments: StagedAttachments;
  allowsDocuments?: boolean;
}

export function AttachButton({
  attachments,
  allowsDocuments = true,
}: AttachButtonProps) {
  const { t } = useTranslation("media");

  function showSources() {
    showActionSheet({
      title: t("attachments.add"),
      actions: SOURCES.filter(
        ({ source }) => allowsDocuments || source !== "documents",
      ).map(({ source, icon }) => ({
        icon,
        label: t(`sources.${source}`),
        onPress: () => attachments.pickFiles(source),
      })),
    });
  }

  return (
    <IconButton
      icon={PlusIcon}
      label={t("attachments.add")}
      variant="soft"
      weight="bold"
      isDisabled={attachments.isPicking}
      onPress={showSources}
    />
  );
}
