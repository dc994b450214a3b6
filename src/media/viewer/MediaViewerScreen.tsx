import { Redirect, router } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { fitContainer } from "react-native-zoom-toolkit";

import { showErrorToast } from "../../connection/showErrorToast";
import { useServices } from "../../services/useServices";
import { IconButton } from "../../ui/IconButton";
import { ThemeScope } from "../../ui/theme/ThemeScope";
import { spacing } from "../../ui/theme/tokens";
import { getAspectRatio } from "../getAspectRatio";
import { MediaImage } from "../MediaImage";
import { MediaOverlayButton } from "../MediaOverlayButton";
import type { Media } from "../types";
import { useMediaFile } from "../useMediaFile";
import { useTransferAction } from "../useTransferAction";
import { VideoPlayer } from "../VideoPlayer";
import { useMediaViewerStore } from "./mediaViewerStore";
import { SwipeDismissView } from "./SwipeDismissView";
import { ZoomView } from "./ZoomView";

const TOOLBAR_HEIGHT = 62;

function closeViewer() {
  router.back();
}

export function MediaViewerScreen() {
  const media = useMediaViewerStore((state) => state.media);
  if (!media) {
    return <Redirect href="/" />;
  }
  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <MediaViewer media={media} />
    </ThemeScope>
  );
}

function MediaViewer({ media }: { media: Media }) {
  const { t } = useTranslation(["media", "common"]);
  const { files } = useServices();
  const insets = useSafeAreaInsets();
  const size = fitContainer(getAspectRatio(media), useSafeAreaFrame());
  const file = useMediaFile(media, "always");
  const transferAction = useTransferAction(media, file);
  const [isZoomed, setIsZoomed] = useState(false);
  const { uri } = file;

  function shareMedia() {
    if (uri) {
      files
        .shareFile({ uri, fileName: media.fileName, mimeType: media.mimeType })
        .catch(showErrorToast);
    }
  }

  function renderContent() {
    if (!uri) {
      return (
        <View style={[size, styles.placeholder]}>
          <MediaImage media={media} uri={null} />
          {transferAction && <MediaOverlayButton {...transferAction} />}
        </View>
      );
    }
    if (media.kind === "video") {
      return (
        <View
          style={[
            styles.video,
            {
              marginTop: insets.top + TOOLBAR_HEIGHT,
              marginBottom: insets.bottom,
            },
          ]}
        >
          <VideoPlayer uri={uri} />
        </View>
      );
    }
    return (
      <ZoomView isZoomed={isZoomed} onZoomChange={setIsZoomed}>
        <View
          accessible
          role="img"
          aria-label={t(`kinds.${media.kind}`)}
          style={[size, styles.photo]}
        >
          <MediaImage media={media} uri={uri} hasFullResolution />
        </View>
      </ZoomView>
    );
  }

  return (
    <View aria-modal onAccessibilityEscape={closeViewer} style={styles.viewer}>
      <SwipeDismissView isEnabled={!isZoomed} onDismiss={closeViewer}>
        {renderContent()}
      </SwipeDismissView>
      <View style={[styles.toolbar, { marginTop: insets.top }]}>
        <IconButton
          icon={XIcon}
          label={t("common:close")}
          variant="soft"
          weight="bold"
          onPress={closeViewer}
        />
        <IconButton
          icon={ExportIcon}
          label={t("common:share")}
          variant="soft"
          isDisabled={!uri}
          onPress={shareMedia}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: "hidden" },
  toolbar: {
    height: TOOLBAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.md,
    pointerEvents: "box-none",
  },
  placeholder: { alignItems: "center", justifyContent: "center" },
  photo: { pointerEvents: "box-only" },
  video: { flex: 1, alignSelf: "stretch" },
});
