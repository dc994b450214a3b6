import { Image } from "expo-image";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Icon } from "../../ui/Icon";
import { ScalePressable } from "../../ui/ScalePressable";
import { Spinner } from "../../ui/Spinner";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../ui/theme/tokens";
import { UserText } from "../../ui/UserText";
import { formatFileSize } from "../formatFileSize";
import { getFileIcon } from "../getFileIcon";
import type { StagedFile } from "../types";
import { useVideoThumbnail } from "../useVideoThumbnail";
import type { StagedAttachments } from "./useStagedAttachments";

const TILE_SIZE = 84;

/** The row above a composer's input. Renders nothing without attachments. */
export function StagedAttachmentList({
  attachments,
}: {
  attachments: StagedAttachments;
}) {
  const styles = useStyles();
  const { files, isPicking, removeFile } = attachments;

  if (files.length === 0 && !isPicking) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    >
      {files.map((file) => (
        <StagedFileTile
          key={file.uri}
          file={file}
          onRemove={() => removeFile(file)}
        />
      ))}
      {isPicking && (
        <View style={styles.tile}>
          <Spinner />
        </View>
      )}
    </ScrollView>
  );
}

function StagedFileTile({
  file,
  onRemove,
}: {
  file: StagedFile;
  onRemove: () => void;
}) {
  const { t } = useTranslation("media");
  const styles = useStyles();
  const isVideo = file.kind === "video";
  const frameUri = useVideoThumbnail(isVideo ? file.uri : null);
  const name = file.kind === "file" ? file.fileName : t(`kinds.${file.kind}`);

  return (
    <View style={styles.tile}>
      {file.kind === "file" ? (
        <View style={styles.details}>
          <Icon icon={getFileIcon(file.mimeType)} tone="accent" weight="fill" />
          <UserText text={name} variant="label" numberOfLines={1} />
          <Text variant="caption" tone="muted">
            {formatFileSize(file.sizeBytes)}
          </Text>
        </View>
      ) : (
        <Image
          source={isVideo ? frameUri : file.uri}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      {isVideo && (
        <View style={styles.videoBadge}>
          <Icon icon={PlayIcon} size={16} tone="onMedia" weight="fill" />
        </View>
      )}
      <ScalePressable
        aria-label={t("attachments.remove", { name })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon icon={XIcon} size={16} tone="onMedia" weight="bold" />
        </View>
      </ScalePressable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.sm, padding: 10, paddingBottom: spacing.xs },
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: 18,
    backgroundColor: colors.accent.soft,
  },
  details: {
    maxWidth: 2 * TILE_SIZE,
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  videoBadge: {
    alignSelf: "center",
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  removeButton: {
    position: "absolute",
    top: 0,
    end: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "flex-end",
    padding: 6,
  },
  removeIcon: {
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
