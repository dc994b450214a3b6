import { type ReactNode, useEffect, useRef } from "react";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import type { SharedValue } from "react-native-reanimated";
import { create } from "zustand";

import { useDirection } from "../../i18n/direction";
import { useTheme } from "../theme/useTheme";
import { type SwipeAction, SwipeActions } from "./SwipeActions";

interface SwipeableRowProps {
  /** Identifies the item, because a list recycles the component. */
  itemId: string;
  startActions: SwipeAction[];
  endActions: SwipeAction[];
  children: ReactNode;
}

/** At most one row is open. */
const useOpenItemId = create<string | null>(() => null);

/** A press that ends a swipe, or that closes the row, should not activate its content. */
export function isSwipeableRowOpen(itemId: string): boolean {
  return useOpenItemId.getState() === itemId;
}

export function closeSwipeableRow(): void {
  useOpenItemId.setState(null);
}

export function SwipeableRow({
  itemId,
  startActions,
  endActions,
  children,
}: SwipeableRowProps) {
  const { colors } = useTheme();
  const isRightToLeft = useDirection() === "rtl";
  const isOpen = useOpenItemId((openItemId) => openItemId === itemId);
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isOpen ? () => swipeable?.close() : undefined;
  }, [isOpen]);

  function renderActions(
    actions: SwipeAction[],
    progress: SharedValue<number>,
  ) {
    return (
      <SwipeActions
        actions={actions}
        isRevealed={isOpen}
        progress={progress}
        onSelect={(action) => {
          closeSwipeableRow();
          action.onPress();
        }}
      />
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={(progress) =>
        renderActions(isRightToLeft ? endActions : startActions, progress)
      }
      renderRightActions={(progress) =>
        renderActions(isRightToLeft ? startActions : endActions, progress)
      }
      onSwipeableOpenStartDrag={() => useOpenItemId.setState(itemId)}
      onSwipeableClose={() => isOpen && closeSwipeableRow()}
      childrenContainerStyle={{ backgroundColor: colors.background }}
    >
      {children}
    </Swipeable>
  );
}
