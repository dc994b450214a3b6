import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useQuote } from "../rates/useQuote";
import { spacing } from "../ui/theme/tokens";
import { useBottomInset } from "../ui/useBottomInset";
import { DestinationControls } from "./DestinationControls";
import { DialedNumberField } from "./DialedNumberField";
import { DialPad, getKeySize, KEY_GAP_RATIO } from "./DialPad";
import { resolvePhone } from "./dialString";
import { KeypadActions } from "./KeypadActions";
import { appendKey, useDialEntry } from "./keypadStore";
import { RateSummary } from "./RateSummary";

/** Four rows of keys and the call button. */
const ROW_COUNT = 5;

export function Keypad() {
  const entry = useDialEntry();
  const phone = resolvePhone(entry);
  const quoteQuery = useQuote(phone);
  const bottomInset = useBottomInset();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [displayHeight, setDisplayHeight] = useState(0);
  const keySize = getKeySize(
    viewportHeight - displayHeight - bottomInset,
    ROW_COUNT,
  );

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      contentContainerStyle={[
        styles.content,
        { gap: keySize * KEY_GAP_RATIO, paddingBottom: bottomInset },
      ]}
    >
      <View
        onLayout={(event) => setDisplayHeight(event.nativeEvent.layout.height)}
        style={styles.display}
      >
        <DestinationControls entry={entry} quote={quoteQuery.data} />
        <DialedNumberField entry={entry} />
        <RateSummary phone={phone} quoteQuery={quoteQuery} />
      </View>
      <DialPad hasPlusKey keySize={keySize} onKeyPress={appendKey} />
      <KeypadActions entry={entry} quoteQuery={quoteQuery} keySize={keySize} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
  display: { paddingHorizontal: spacing.gutter },
});
