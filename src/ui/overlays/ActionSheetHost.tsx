import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";
import { ActionRow } from "./ActionRow";
import {
  closeActionSheet,
  type SheetAction,
  useActionSheetStore,
} from "./actionSheetStore";
import { Sheet } from "./Sheet";

export function ActionSheetHost() {
  const { isOpen, options } = useActionSheetStore();

  function selectAction(action: SheetAction) {
    // The rows stay on screen during the exit animation; a second tap must not repeat the action.
    if (isOpen) {
      closeActionSheet();
      action.onPress();
    }
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeActionSheet} title={options.title}>
      <View style={styles.actions}>
        {options.actions.map((action) => (
          <ActionRow
            key={action.label}
            {...action}
            onPress={() => {
              selectAction(action);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.gutter },
});
