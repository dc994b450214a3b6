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
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";
import { radii, spacing } from "../../ui/theme/tokens";
import type { PostMedia } from "./usePostMedia";

export function PostMediaField({ media }: { media: PostMedia }) {
  const { t } = useTranslation("channels");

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
          upload={media.upload}
          onRemove={() => media.attachments.removeFile(stagedFile)}
        />
        {media.upload && (
          <Text
            variant="secondary"
            tone="muted"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.progress}
          >
            {t("editor.uploading", {
              progress: getNumberFormat({ style: "percent" }).format(
                media.upload.progress,
              ),
            })}
          </Text>
        )}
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
  // Without a width of its own, the label wraps instead of pushing the submit button to a new row.
  progress: { width: 0, flexGrow: 1 },
  addButton: { flexShrink: 1 },
});
