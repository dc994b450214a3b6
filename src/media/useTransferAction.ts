import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { use } from "react";
import { useTranslation } from "react-i18next";

import type { IconComponent } from "../ui/Icon";
import type { FileState } from "./downloads/useFile";
import { formatFileSize } from "./formatFileSize";
import { MediaHostContext } from "./MediaHostContext";
import { isServerMedia, type Media } from "./types";

export interface MediaAction {
  icon: IconComponent;
  label: string;
  progress?: number;
  onPress: () => void;
}

/** Returns the download, retry or cancel action that applies to `media`, if any. */
export function useTransferAction(
  media: Media,
  file: FileState,
): MediaAction | null {
  const { t } = useTranslation("media");
  const { upload } = use(MediaHostContext);

  if (upload) {
    return {
      icon: XIcon,
      label: t("cancelUpload"),
      progress: upload.progress,
      onPress: upload.onCancel,
    };
  }
  if (file.progress !== null) {
    return {
      icon: XIcon,
      label: t("cancelDownload"),
      progress: file.progress,
      onPress: file.cancelDownload,
    };
  }
  if (
    file.status === "ready" ||
    file.status === "loading" ||
    !isServerMedia(media)
  ) {
    return null;
  }
  const hasFailed = file.status === "failed";
  return {
    icon: hasFailed ? ArrowClockwiseIcon : ArrowDownIcon,
    label: t(hasFailed ? "retryDownload" : "download", {
      name: media.kind === "file" ? media.fileName : t(`kinds.${media.kind}`),
      size: formatFileSize(media.sizeBytes),
    }),
    onPress: file.startDownload,
  };
}
