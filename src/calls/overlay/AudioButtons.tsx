import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { useTranslation } from "react-i18next";

import { setMuted, setSpeakerOn } from "../callActions";
import { useCallStore } from "../callStore";
import { CallButton } from "./CallButton";

export function MuteButton() {
  const { t } = useTranslation("calls");
  const isMuted = useCallStore((state) => state.isMuted);
  return (
    <CallButton
      icon={isMuted ? MicrophoneSlashIcon : MicrophoneIcon}
      label={t("actions.mute")}
      isSelected={isMuted}
      onPress={() => setMuted(!isMuted)}
    />
  );
}

export function SpeakerButton() {
  const { t } = useTranslation("calls");
  const isSpeakerOn = useCallStore((state) => state.isSpeakerOn);
  return (
    <CallButton
      icon={SpeakerHighIcon}
      label={t("actions.speaker")}
      isSelected={isSpeakerOn}
      onPress={() => setSpeakerOn(!isSpeakerOn)}
    />
  );
}
