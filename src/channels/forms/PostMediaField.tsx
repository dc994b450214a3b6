import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getNumberFormat } from "../../i18n/intlFormats";
import {
  showAttachmentSources,
  VISUAL_SOURCES,
} from "../../media/attachments/showAttachmentSources";
import { StagedFileTile } from "../../media/attachments/StagedFileTile";
import { MediaPreview } from "../../media/MediaPreview";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { radii, spacing } from "../../ui/theme/tokens";
import type { PostMedia } from "./usePostMedia";

export function PostMediaField({ media }: { media: PostMedia }) {
  const { t } = useTranslation(["channels", "common"]);

  if (media.uploadProgress !== null) {
    const progress = getNumberFormat({ style: "percent" }).format(
      media.uploadProgress,
    );
    return (
      <Banner
        hue="neutral"
        message={t("editor.uploading", { progress })}
        action={{ label: t("common:cancel"), onPress: media.cancelUpload }}
      />
    );
  }
  if (media.uploadedMedia) {
    return (
      <View style={styles.row}>
        <MediaPreview media={media.uploadedMedia} style={styles.preview} />
        <IconButton
          icon={TrashIcon}
          label={t("editor.removeMedia")}
          variant="soft"
          onPress={media.removeUploadedMedia}
        />
      </View>
    );
  }
  const [stagedFile] = media.attachments.files;
  if (stagedFile) {
    return (
      <View style={styles.row}>
        <StagedFileTile
          file={stagedFile}
          onRemove={() => media.attachments.removeFile(stagedFile)}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Button
        icon={ImagesIcon}
        label={t("editor.addMedia")}
        variant="soft"
        hue="neutral"
        size="medium"
        isLoading={media.attachments.isPicking}
        onPress={() =>
          showAttachmentSources(VISUAL_SOURCES, media.attachments.pickFiles)
        }
        style={styles.addButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  preview: { width: 84, aspectRatio: 1, borderRadius: radii.card },
  addButton: { flexShrink: 1 },
});
