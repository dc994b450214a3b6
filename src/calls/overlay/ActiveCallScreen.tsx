import { StyleSheet } from "react-native";

import { useAndroidBack } from "../../ui/overlays/useAndroidBack";
import { Screen } from "../../ui/Screen";
import { spacing } from "../../ui/theme/tokens";
import { setMinimized } from "../callActions";
import type { LiveCall } from "../callStore";
import { CallControls } from "./CallControls";
import { CallHeader } from "./CallHeader";
import { OtherCallBanner } from "./OtherCallBanner";
import { ParticipantGrid } from "./ParticipantGrid";

export function ActiveCallScreen({ call }: { call: LiveCall }) {
  useAndroidBack(true, () => setMinimized(true));

  return (
    <Screen
      isPadded
      hasCustomBottomInset
      header={<CallHeader call={call} />}
      style={styles.content}
    >
      <OtherCallBanner />
      <ParticipantGrid call={call} />
      <CallControls call={call} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
