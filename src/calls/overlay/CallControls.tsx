import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { PhoneDisconnectIcon } from "phosphor-react-native/src/icons/PhoneDisconnect";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../ui/theme/tokens";
import { useBottomInset } from "../../ui/useBottomInset";
import type { Call } from "../call";
import { endCall, setCallHeld, setMuted, setSpeakerOn } from "../callActions";
import { useCallStore } from "../callStore";
import { CallButton } from "./CallButton";

export function CallControls({ call }: { call: Call }) {
  const { t } = useTranslation("calls");
  const bottomInset = useBottomInset();
  const isMuted = useCallStore((state) => state.isMuted);
  const isSpeakerOn = useCallStore((state) => state.isSpeakerOn);
  const { isHeld } = call.ownParticipant;

  return (
    <View style={[styles.row, { paddingBottom: bottomInset }]}>
      <CallButton
        icon={isMuted ? MicrophoneSlashIcon : MicrophoneIcon}
        label={t("actions.mute")}
        isSelected={isMuted}
        onPress={() => setMuted(!isMuted)}
      />
      <CallButton
        icon={SpeakerHighIcon}
        label={t("actions.speaker")}
        isSelected={isSpeakerOn}
        onPress={() => setSpeakerOn(!isSpeakerOn)}
      />
      <CallButton
        icon={isHeld ? PlayIcon : PauseIcon}
        label={t(isHeld ? "actions.resume" : "actions.hold")}
        isSelected={isHeld}
        onPress={() => setCallHeld(call.id, !isHeld)}
      />
      <CallButton
        icon={PhoneDisconnectIcon}
        label={t("actions.end")}
        variant="filled"
        hue="danger"
        onPress={() => endCall(call.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingTop: spacing.sm },
});
