import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { DialPad } from "../../dialer/DialPad";
import { LtrText } from "../../ui/LtrText";
import { spacing } from "../../ui/theme/tokens";
import { sendTone } from "../callActions";

/** Sends tones to a phone menu. */
export function ToneKeypad({ callId }: { callId: string }) {
  const [digits, setDigits] = useState("");

  function handleKeyPress(digit: string) {
    setDigits((previousDigits) => previousDigits + digit);
    sendTone(callId, digit);
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <LtrText
        variant="title"
        align="center"
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.digits}
      >
        {digits}
      </LtrText>
      <DialPad keySize={68} onKeyPress={handleKeyPress} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.md },
  digits: { minHeight: 40 },
});
