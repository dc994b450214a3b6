import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { DialPad, getKeySize } from "../../dialer/DialPad";
import { LtrText } from "../../ui/LtrText";
import { sendTone } from "../callActions";

const KEY_ROW_COUNT = 4;
const DIGITS_HEIGHT = 36;

/** Sends tones to a phone menu. */
export function ToneKeypad({ callId }: { callId: string }) {
  const [digits, setDigits] = useState("");
  const [height, setHeight] = useState(Infinity);

  function handleKeyPress(digit: string) {
    setDigits((previousDigits) => previousDigits + digit);
    sendTone(callId, digit);
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
    >
      <LtrText
        variant="heading"
        align="center"
        allowFontScaling={false}
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.digits}
      >
        {digits}
      </LtrText>
      <DialPad
        keySize={getKeySize(height - DIGITS_HEIGHT, KEY_ROW_COUNT)}
        onKeyPress={handleKeyPress}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
  digits: { minHeight: DIGITS_HEIGHT },
});
