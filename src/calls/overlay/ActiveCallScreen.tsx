import { useState } from "react";
import { Pressable, StyleSheet } from "react-native";

import { useAndroidBack } from "../../ui/overlays/useAndroidBack";
import { Screen } from "../../ui/Screen";
import { spacing } from "../../ui/theme/tokens";
import { useBottomInset } from "../../ui/useBottomInset";
import { setMinimized } from "../callActions";
import { type LiveCall, selectHasVideo, useCallStore } from "../callStore";
import { CallCostBanner } from "../phone/CallCostBanner";
import { ToneKeypad } from "../phone/ToneKeypad";
import { CallControls } from "./CallControls";
import { CallHeader } from "./CallHeader";
import { OtherCallBanner } from "./OtherCallBanner";
import { ParticipantGrid } from "./ParticipantGrid";

export function ActiveCallScreen({ call }: { call: LiveCall }) {
  const bottomInset = useBottomInset();
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const hasPhoneNumber = call.bridgeId !== null;
  const isKeypadShown = hasPhoneNumber && isKeypadOpen;
  const { isVideoExpanded, toggleVideoExpansion } = useVideoExpansion();

  useAndroidBack(true, () => {
    if (isKeypadShown) setIsKeypadOpen(false);
    else if (isVideoExpanded) toggleVideoExpansion();
    else setMinimized(true);
  });

  return (
    <Screen
      isPadded={!isVideoExpanded}
      hasCustomBottomInset
      header={!isVideoExpanded && <CallHeader call={call} />}
      style={[styles.content, { paddingBottom: bottomInset }]}
    >
      <OtherCallBanner />
      {hasPhoneNumber && <CallCostBanner call={call} />}
      {isKeypadShown ? (
        <ToneKeypad callId={call.id} />
      ) : (
        // Not a button for a screen reader, whose user would only lose the controls.
        <Pressable
          accessible={false}
          focusable={false}
          onPress={toggleVideoExpansion}
          style={styles.fill}
        >
          <ParticipantGrid call={call} />
        </Pressable>
      )}
      {!isVideoExpanded && (
        <CallControls
          call={call}
          isKeypadOpen={isKeypadOpen}
          onToggleKeypad={() => setIsKeypadOpen(!isKeypadOpen)}
        />
      )}
    </Screen>
  );
}

/** An expanded video hides the controls. They return when the video stops or another call arrives. */
function useVideoExpansion() {
  const canExpand = useCallStore(
    (state) => selectHasVideo(state) && state.calls.length === 1,
  );
  const [isVideoExpanded, setIsVideoExpanded] = useState(false);
  if (isVideoExpanded && !canExpand) setIsVideoExpanded(false);

  return {
    isVideoExpanded,
    toggleVideoExpansion: () =>
      setIsVideoExpanded(canExpand && !isVideoExpanded),
  };
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  fill: { flex: 1 },
});
