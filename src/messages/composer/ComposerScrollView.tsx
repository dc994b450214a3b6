import type { ComponentProps } from "react";
import { KeyboardChatScrollView } from "react-native-keyboard-controller";

import { useComposerInsets } from "./useComposerInsets";

/** The scroll component of a list above a `ComposerCard`. Its content moves with the keyboard. */
export function ComposerScrollView(
  props: ComponentProps<typeof KeyboardChatScrollView>,
) {
  const { keyboardOffset } = useComposerInsets();
  return (
    <KeyboardChatScrollView
      {...props}
      offset={keyboardOffset}
      automaticallyAdjustContentInsets={false}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    />
  );
}
