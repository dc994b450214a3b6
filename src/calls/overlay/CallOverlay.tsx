import { useBottomSheetModal } from "@gorhom/bottom-sheet";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { Keyboard, StyleSheet } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import { ThemeScope } from "../../ui/theme/ThemeScope";
import { durations } from "../../ui/theme/tokens";
import { getParties } from "../call";
import { endCall } from "../callActions";
import {
  cancelPendingCall,
  selectCurrentCall,
  selectIncomingCall,
  selectIsFullScreen,
  useCallStore,
} from "../callStore";
import { ActiveCallScreen } from "./ActiveCallScreen";
import { EndedCallScreen } from "./EndedCallScreen";
import { IncomingCallScreen } from "./IncomingCallScreen";
import { MinimizedCall } from "./MinimizedCall";
import { OutgoingCallScreen } from "./OutgoingCallScreen";
import { PictureInPictureScreen } from "./PictureInPictureScreen";

/** Draws the user's call above the navigator. */
export function CallOverlay() {
  const isFullScreen = useCallStore(selectIsFullScreen);
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  useEffect(() => {
    // Both would cover the call's buttons.
    if (isFullScreen) {
      Keyboard.dismiss();
      dismissSheets();
    }
  }, [dismissSheets, isFullScreen]);

  if (!isFullScreen) {
    return <MinimizedCall />;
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
  const isInPictureInPicture = useCallStore(
    (state) => state.isInPictureInPicture,
  );

  if (currentCall && isInPictureInPicture) {
    return <PictureInPictureScreen call={currentCall} />;
  }
  if (pendingCall) {
    return (
      <OutgoingCallScreen
        parties={[pendingCall.callee]}
        onCancel={cancelPendingCall}
      />
    );
  }
  if (currentCall?.ownParticipant.state === "dialing") {
    return (
      <OutgoingCallScreen
        parties={getParties(currentCall)}
        onCancel={() => endCall(currentCall.id)}
      />
    );
  }
  if (currentCall) return <ActiveCallScreen call={currentCall} />;
  if (incomingCall) return <IncomingCallScreen call={incomingCall} />;
  return endedCall && <EndedCallScreen call={endedCall} />;
}
