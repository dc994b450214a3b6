import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getNumberFormat } from "../../i18n/intlFormats";
import { AttachButton } from "../../media/attachments/AttachButton";
import { StagedAttachmentList } from "../../media/attachments/StagedAttachmentList";
import { MediaPreview } from "../../media/MediaPreview";
import { Banner } from "../../ui/Banner";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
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
  if (media.isAttached) {
    return <StagedAttachmentList attachments={media.attachments} />;
  }
  return (
    <View style={styles.row}>
      <AttachButton attachments={media.attachments} allowsDocuments={false} />
      <Text variant="secondary" tone="muted" style={styles.hint}>
        {t("editor.mediaHint")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  preview: { width: 84, aspectRatio: 1, borderRadius: radii.card },
  hint: { flexShrink: 1 },
});
