import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDirection } from "../../i18n/direction";
import { describeViewerItem } from "./describeViewerItem";
import type { ViewerItem } from "./mediaViewerStore";
import { SwipeDismissView } from "./SwipeDismissView";
import { SwipePager } from "./SwipePager";
import { ZoomView } from "./ZoomView";

interface MediaPagerProps {
  items: ViewerItem[];
  currentItem: ViewerItem;
  /** Lays out `items` from the end edge. */
  isReversed: boolean;
  renderItem: (item: ViewerItem) => ReactElement;
  onItemChange: (item: ViewerItem) => void;
  onTap: () => void;
  onDismiss: () => void;
}

/** Pages with a horizontal swipe, zooms with a pinch or double tap, and dismisses with a vertical drag. */
export function MediaPager({
  items,
  currentItem,
  isReversed,
  renderItem,
  onItemChange,
  onTap,
  onDismiss,
}: MediaPagerProps) {
  const { t } = useTranslation("media");
  const isRtl = useDirection() === "rtl";
  const [isZoomed, setIsZoomed] = useState(false);
  const currentIndex = items.indexOf(currentItem);
  const nextOffset = isReversed ? -1 : 1;

  function selectIndex(index: number) {
    const item = items[index];
    if (item) {
      setIsZoomed(false);
      onItemChange(item);
    }
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t("viewer.title")}
      aria-valuetext={describeViewerItem(currentItem).summary}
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
      <SwipeDismissView isEnabled={!isZoomed} onDismiss={onDismiss}>
        <SwipePager
          items={items}
          currentIndex={currentIndex}
          isRightToLeft={isRtl !== isReversed}
          isEnabled={!isZoomed}
          renderItem={(item) => (
            <ZoomView
              isZoomed={isZoomed && item === currentItem}
              onZoomChange={setIsZoomed}
              onTap={onTap}
            >
              {renderItem(item)}
            </ZoomView>
          )}
          onIndexChange={selectIndex}
        />
      </SwipeDismissView>
    </View>
  );
}
