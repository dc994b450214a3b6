import { addListener, initial, setItems } from "expo-quick-actions";
import { Platform } from "react-native";

import { launchShortcutModule } from "../../../modules/launch-shortcut";
import type { QuickActions } from "../QuickActions";

export function createNativeQuickActions(): QuickActions {
  let initialActionId = initial?.id;
  return {
    setActions: (actions) =>
      setItems(
        actions.map(({ id, title, symbolName }) => ({
          id,
          title,
          icon: Platform.OS === "ios" ? `symbol:${symbolName}` : id,
        })),
      ),
    subscribe(listener) {
      const launchActionId =
        launchShortcutModule?.consumeShortcutType() ?? initialActionId;
      initialActionId = undefined;
      if (launchActionId) {
        listener(launchActionId);
      }
      const subscription = addListener(({ id }) => {
        launchShortcutModule?.consumeShortcutType();
        listener(id);
      });
      return () => subscription.remove();
    },
  };
}
