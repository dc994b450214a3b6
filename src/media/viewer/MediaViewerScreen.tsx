import { Redirect } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { VideoPlayer } from "expo-video";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ThemeScope } from "../../ui/theme/ThemeScope";
import { MediaPager } from "./MediaPager";
import {
  closeMediaViewer,
  useMediaViewerStore,
  type ViewerRequest,
} from "./mediaViewerStore";
import { useViewerItems } from "./useViewerItems";
import { ViewerControls } from "./ViewerControls";
import { ViewerPage } from "./ViewerPage";

export function MediaViewerScreen() {
  const request = useMediaViewerStore((state) => state.request);

  if (!request) {
    return <Redirect href="/" />;
  }
  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <MediaViewer key={request.initialItemId} request={request} />
    </ThemeScope>
  );
}

function MediaViewer({ request }: { request: ViewerRequest }) {
  const { items, currentItem, setCurrentItemId } = useViewerItems(request);
  const [player, setPlayer] = useState<VideoPlayer | null>(null);
  const [hasBars, setHasBars] = useState(true);
  const isDeleted = currentItem === undefined;

  useEffect(() => {
    if (isDeleted) {
      closeMediaViewer();
    }
  }, [isDeleted]);

  if (isDeleted) {
    return null;
  }
  return (
    <View
      aria-modal
      onAccessibilityEscape={closeMediaViewer}
      style={styles.viewer}
    >
      <MediaPager
        items={items}
        currentItem={currentItem}
        isReversed={request.isChronological ?? false}
        renderItem={(item) => (
          <ViewerPage
            media={item.media}
            isCurrent={item.id === currentItem.id}
            onPlayerChange={setPlayer}
          />
        )}
        onItemChange={({ id }) => setCurrentItemId(id)}
        onTap={() => setHasBars(!hasBars)}
        onDismiss={closeMediaViewer}
      />
      <ViewerControls
        item={currentItem}
        autoDownload={
          currentItem.id === request.initialItemId
            ? "always"
            : request.autoDownload
        }
        player={player}
        hasBars={hasBars}
      />
    </View>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, overflow: "hidden" } });
