import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from "react-native-zoom-toolkit";

import { useDirection } from "../../i18n/direction";
import { spacing } from "../../ui/theme/tokens";
import { useTheme } from "../../ui/theme/useTheme";
import { describeViewerItem } from "./describeViewerItem";
import type { ViewerItem } from "./mediaViewerStore";

const MAX_SCALE = 4;
/** The current page and its two neighbors. */
const MOUNTED_PAGE_COUNT = 3;
const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 1000;
const TRANSPARENT_DISTANCE = 500;

interface MediaPagerProps {
  items: ViewerItem[];
  currentIndex: number;
  /** Lays out `items` from the end edge. */
  isReversed: boolean;
  /** A page receives no touches, because the gesture layer covers it. */
  renderItem: (item: ViewerItem) => ReactElement;
  onItemChange: (item: ViewerItem) => void;
  onTap: () => void;
  onDismiss: () => void;
}

/** Pages with a horizontal swipe, zooms with a pinch or double tap, and dismisses with a vertical drag. */
export function MediaPager({
  items,
  currentIndex,
  isReversed,
  renderItem,
  onItemChange,
  onTap,
  onDismiss,
}: MediaPagerProps) {
  const { t } = useTranslation("media");
  const backgroundColor = useTheme().colors.background;
  const isRtl = useDirection() === "rtl";
  const galleryRef = useRef<GalleryRefType>(null);
  const galleryIndexRef = useRef(currentIndex);
  const dragDistance = useSharedValue(0);
  const isDismissed = useSharedValue(false);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      dragDistance.get(),
      [0, TRANSPARENT_DISTANCE],
      [1, 0],
      "clamp",
    ),
  }));
  const currentItem = items[currentIndex];
  const nextOffset = isReversed ? -1 : 1;

  // A screen reader action or a deleted neighbor changes the index without a swipe.
  useEffect(() => {
    if (galleryIndexRef.current !== currentIndex) {
      galleryRef.current?.setIndex(currentIndex);
    }
  }, [currentIndex]);

  function selectIndex(index: number) {
    const item = items[index];
    if (item) {
      onItemChange(item);
    }
  }

  function handleVerticalPull({
    translateY,
    velocityY,
    released,
  }: VerticalPullOptions) {
    "worklet";
    if (isDismissed.get()) {
      return;
    }
    dragDistance.set(Math.abs(translateY));
    if (
      released &&
      (Math.abs(translateY) > DISMISS_DISTANCE ||
        Math.abs(velocityY) > DISMISS_VELOCITY)
    ) {
      isDismissed.set(true);
      scheduleOnRN(onDismiss);
    }
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t("viewer.title")}
      aria-valuetext={currentItem && describeViewerItem(currentItem).summary}
      accessibilityActions={[
        { name: "increment", label: t("viewer.next") },
        { name: "decrement", label: t("viewer.previous") },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(
          currentIndex +
            (nativeEvent.actionName === "increment" ? nextOffset : -nextOffset),
        )
      }
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor }, backdropStyle]}
      />
      <Gallery
        ref={galleryRef}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        initialIndex={currentIndex}
        rtl={isRtl !== isReversed}
        gap={spacing.lg}
        maxScale={MAX_SCALE}
        windowSize={MOUNTED_PAGE_COUNT}
        tapOnEdgeToItem={false}
        onIndexChange={(index) => {
          galleryIndexRef.current = index;
          selectIndex(index);
        }}
        onTap={onTap}
        onVerticalPull={handleVerticalPull}
      />
    </View>
  );
}
