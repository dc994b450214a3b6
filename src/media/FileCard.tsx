import { use } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { showErrorToast } from "../connection/showErrorToast";
import { joinDetails } from "../i18n/joinDetails";
import { useServices } from "../services/useServices";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { MIN_TOUCH_SIZE, radii, spacing } from "../ui/theme/tokens";
import { useTheme } from "../ui/theme/useTheme";
import { UserText } from "../ui/UserText";
import { formatFileSize } from "./formatFileSize";
import { getFileIcon } from "./getFileIcon";
import { MediaHostContext } from "./MediaHostContext";
import { ProgressRing } from "./ProgressRing";
import type { Media } from "./types";
import { useMediaFile } from "./useMediaFile";
import { type MediaAction, useTransferAction } from "./useTransferAction";

const EXTENSION_PATTERN = /.\.(\w{1,8})$/;

interface FileCardProps {
  media: Media;
  style?: StyleProp<ViewStyle>;
}

export function FileCard({ media, style }: FileCardProps) {
  const { t } = useTranslation("media");
  const { colors } = useTheme();
  const styles = useStyles();
  const { files } = useServices();
  const { autoDownload, Pressable } = use(MediaHostContext);
  const file = useMediaFile(media, autoDownload);
  const transferAction = useTransferAction(media, file);
  const { fileName, mimeType } = media;

  function openFile() {
    if (file.uri) {
      files
        .openFile({ uri: file.uri, fileName, mimeType })
        .catch(showErrorToast);
    }
  }

  const action: MediaAction = transferAction ?? {
    icon: getFileIcon(mimeType),
    label: t("open", { name: fileName }),
    onPress: openFile,
  };
  // The extension is repeated here because a long name is truncated before it.
  const details = [
    formatFileSize(media.sizeBytes),
    EXTENSION_PATTERN.exec(fileName)?.[1]?.toUpperCase(),
  ];

  return (
    <Pressable
      role="button"
      aria-label={action.label}
      onPress={action.onPress}
      style={[styles.card, style]}
    >
      <View style={styles.icon}>
        {action.progress !== undefined && (
          <ProgressRing
            progress={action.progress}
            size={MIN_TOUCH_SIZE}
            color={colors.accent.onFill}
          />
        )}
        <Icon
          icon={action.icon}
          size={transferAction ? 20 : 24}
          tone="onAccent"
          weight={transferAction ? "bold" : "fill"}
        />
      </View>
      <View style={styles.texts}>
        <UserText text={fileName} variant="bodyStrong" numberOfLines={2} />
        <Text
          variant="caption"
          tone={file.status === "failed" ? "danger" : "muted"}
        >
          {file.status === "failed"
            ? t("downloadFailed")
            : joinDetails(details)}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  icon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.accent.fill,
  },
  texts: { flexShrink: 1 },
}));
