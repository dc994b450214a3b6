import type { VideoPlayer } from "expo-video";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { showErrorToast } from "../../connection/showErrorToast";
import { useServices } from "../../services/useServices";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { durations, spacing } from "../../ui/theme/tokens";
import { applyOpacity } from "../../ui/theme/tones";
import { UserText } from "../../ui/UserText";
import { formatFileSize } from "../formatFileSize";
import { MediaLabel } from "../MediaLabel";
import { MediaOverlayButton } from "../MediaOverlayButton";
import { type AutoDownload, useMediaFile } from "../useMediaFile";
import { useTransferAction } from "../useTransferAction";
import { describeViewerItem } from "./describeViewerItem";
import { closeMediaViewer, type ViewerItem } from "./mediaViewerStore";
import { VideoControls } from "./VideoControls";

const MAX_CAPTION_HEIGHT = 132;

interface ViewerControlsProps {
  item: ViewerItem;
  autoDownload?: AutoDownload;
  player: VideoPlayer | null;
  /** Shows the header and the footer. */
  hasBars: boolean;
}

export function ViewerControls({
  item,
  autoDownload,
  player,
  hasBars,
}: ViewerControlsProps) {
  const { t } = useTranslation(["common", "media"]);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { files } = useServices();
  const { media, body } = item;
  const { senderName, timestamp } = describeViewerItem(item);
  const file = useMediaFile(media, autoDownload);
  const transferAction = useTransferAction(media, file);
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(Number(hasBars), { duration: durations.fadeMs }),
  }));
  const barStyle = [styles.bar, !hasBars && styles.hiddenBar, opacityStyle];

  function shareMedia() {
    if (file.uri) {
      files
        .shareFile({
          uri: file.uri,
          fileName: media.fileName,
          mimeType: media.mimeType,
        })
        .catch(showErrorToast);
    }
  }

  return (
    <>
      {transferAction && (
        <View style={[StyleSheet.absoluteFill, styles.transfer]}>
          <MediaOverlayButton {...transferAction} />
          <Pressable
            accessible={false}
            focusable={false}
            hitSlop={spacing.md}
            onPress={transferAction.onPress}
          >
            <MediaLabel
              text={
                file.status === "failed"
                  ? t("media:downloadFailed")
                  : formatFileSize(media.sizeBytes)
              }
            />
          </Pressable>
        </View>
      )}
      <View style={styles.bars}>
        <Animated.View
          style={[
            barStyle,
            styles.header,
            { paddingTop: insets.top + spacing.sm },
          ]}
        >
          <IconButton
            icon={XIcon}
            label={t("close")}
            variant="soft"
            weight="bold"
            onPress={closeMediaViewer}
          />
          <View style={styles.titles}>
            {senderName !== undefined && (
              <UserText
                role="heading"
                text={senderName}
                variant="header"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              />
            )}
            {timestamp !== undefined && (
              <Text
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {timestamp}
              </Text>
            )}
          </View>
          <IconButton
            icon={ExportIcon}
            label={t("share")}
            variant="soft"
            isDisabled={!file.uri}
            onPress={shareMedia}
          />
        </Animated.View>
        {body || player ? (
          <Animated.View
            style={[
              barStyle,
              styles.footer,
              { paddingBottom: insets.bottom + spacing.sm },
            ]}
          >
            {body ? (
              <ScrollView key={item.id} style={styles.caption}>
                <UserText text={body} align="content" />
              </ScrollView>
            ) : null}
            {player && (
              <VideoControls
                player={player}
                durationMs={media.durationMs ?? 0}
              />
            )}
          </Animated.View>
        ) : null}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  transfer: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.gutter,
    pointerEvents: "box-none",
  },
  bars: { flex: 1, justifyContent: "space-between", pointerEvents: "box-none" },
  bar: {
    paddingHorizontal: spacing.md,
    backgroundColor: applyOpacity(colors.background, 0.72),
  },
  hiddenBar: { pointerEvents: "none" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
  caption: { maxHeight: MAX_CAPTION_HEIGHT, paddingHorizontal: spacing.xs },
}));
