import { useState } from "react";
import { StyleSheet } from "react-native";

import { useAndroidBack } from "../../ui/overlays/useAndroidBack";
import { Screen } from "../../ui/Screen";
import { spacing } from "../../ui/theme/tokens";
import { setMinimized } from "../callActions";
import type { LiveCall } from "../callStore";
import { CallCostBanner } from "../phone/CallCostBanner";
import { ToneKeypad } from "../phone/ToneKeypad";
import { CallControls } from "./CallControls";
import { CallHeader } from "./CallHeader";
import { OtherCallBanner } from "./OtherCallBanner";
import { ParticipantGrid } from "./ParticipantGrid";

export function ActiveCallScreen({ call }: { call: LiveCall }) {
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const hasPhoneNumber = call.bridgeId !== null;
  useAndroidBack(true, () =>
    hasPhoneNumber && isKeypadOpen
      ? setIsKeypadOpen(false)
      : setMinimized(true),
  );

  return (
    <Screen
      isPadded
      hasCustomBottomInset
      header={<CallHeader call={call} />}
      style={styles.content}
    >
      <OtherCallBanner />
      {hasPhoneNumber && <CallCostBanner call={call} />}
      {hasPhoneNumber && isKeypadOpen ? (
        <ToneKeypad callId={call.id} />
      ) : (
        <ParticipantGrid call={call} />
      )}
      <CallControls
        call={call}
        isKeypadOpen={isKeypadOpen}
        onToggleKeypad={() => setIsKeypadOpen(!isKeypadOpen)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
