import { Image } from "expo-image";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../ui/Icon";
import { ScalePressable } from "../../ui/ScalePressable";
import { Spinner } from "../../ui/Spinner";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../ui/theme/tokens";
import { UserText } from "../../ui/UserText";
import { formatFileSize } from "../formatFileSize";
import { getFileIcon } from "../getFileIcon";
import type { MediaHost } from "../MediaHostContext";
import { MediaOverlayButton } from "../MediaOverlayButton";
import type { StagedFile } from "../types";
import { useVideoThumbnail } from "../useVideoThumbnail";

const TILE_SIZE = 84;

/** Stands in for the files that a picker is still preparing. */
export function PendingFileTile() {
  const styles = useStyles();

  return (
    <View style={styles.tile}>
      <Spinner />
    </View>
  );
}

interface StagedFileTileProps {
  file: StagedFile;
  /** Replaces the remove button with a progress ring that cancels the upload. */
  upload?: MediaHost["upload"];
  onRemove: () => void;
}

export function StagedFileTile({
  file,
  upload,
  onRemove,
}: StagedFileTileProps) {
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
      {isVideo && !upload && (
        <View style={styles.videoBadge}>
          <Icon icon={PlayIcon} size={16} tone="onMedia" weight="fill" />
        </View>
      )}
      {upload ? (
        <View style={styles.overlay}>
          <MediaOverlayButton
            icon={XIcon}
            label={t("cancelUpload")}
            progress={upload.progress}
            onPress={upload.onCancel}
          />
        </View>
      ) : (
        <ScalePressable
          aria-label={t("attachments.remove", { name })}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <View style={styles.removeIcon}>
            <Icon icon={XIcon} size={16} tone="onMedia" weight="bold" />
          </View>
        </ScalePressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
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
  overlay: { alignItems: "center" },
  videoBadge: {
    position: "absolute",
    start: 6,
    bottom: 6,
    padding: 5,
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
