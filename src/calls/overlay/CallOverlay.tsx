import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { Keyboard, StyleSheet } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import { ThemeScope } from "../../ui/theme/ThemeScope";
import { durations } from "../../ui/theme/tokens";
import { getPeerUsers } from "../call";
import { cancelPendingCall, endCall } from "../callActions";
import {
  selectCurrentCall,
  selectIncomingCall,
  selectIsFullScreen,
  useCallStore,
} from "../callStore";
import { ActiveCallScreen } from "./ActiveCallScreen";
import { EndedCallScreen } from "./EndedCallScreen";
import { IncomingCallScreen } from "./IncomingCallScreen";
import { MinimizedCallButton } from "./MinimizedCallButton";
import { OutgoingCallScreen } from "./OutgoingCallScreen";

/** Draws the user's call above the navigator. */
export function CallOverlay() {
  const isFullScreen = useCallStore(selectIsFullScreen);
  const currentCall = useCallStore(selectCurrentCall);

  useEffect(() => {
    if (isFullScreen) Keyboard.dismiss();
  }, [isFullScreen]);

  if (!isFullScreen) {
    return currentCall ? <MinimizedCallButton call={currentCall} /> : null;
  }
  return (
    <Animated.View
      aria-modal
      entering={FadeIn.duration(durations.fadeMs)}
      exiting={FadeOut.duration(durations.fadeMs)}
      style={StyleSheet.absoluteFill}
    >
      <StatusBar style="light" />
      <ThemeScope scheme="dark">
        <CallScreen />
      </ThemeScope>
    </Animated.View>
  );
}

function CallScreen() {
  const pendingCall = useCallStore((state) => state.pendingCall);
  const currentCall = useCallStore(selectCurrentCall);
  const incomingCall = useCallStore(selectIncomingCall);
  const endedCall = useCallStore((state) => state.endedCall);

  if (pendingCall) {
    return (
      <OutgoingCallScreen
        users={[pendingCall.callee]}
        onCancel={cancelPendingCall}
      />
    );
  }
  if (currentCall?.ownParticipant.state === "dialing") {
    return (
      <OutgoingCallScreen
        users={getPeerUsers(currentCall)}
        onCancel={() => endCall(currentCall.id)}
      />
    );
  }
  if (currentCall) return <ActiveCallScreen call={currentCall} />;
  if (incomingCall) return <IncomingCallScreen call={incomingCall} />;
  return endedCall && <EndedCallScreen call={endedCall} />;
}
