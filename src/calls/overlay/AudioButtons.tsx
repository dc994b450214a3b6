import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { useTranslation } from "react-i18next";

import { setMuted, setSpeakerOn } from "../callActions";
import { useCallStore } from "../callStore";
import { CallButton } from "./CallButton";

interface AudioButtonProps {
  size?: "large" | "xlarge";
}

export function MuteButton({ size }: AudioButtonProps) {
  const { t } = useTranslation("calls");
  const isMuted = useCallStore((state) => state.isMuted);
  return (
    <CallButton
      icon={isMuted ? MicrophoneSlashIcon : MicrophoneIcon}
      label={t("actions.mute")}
      size={size}
      isSelected={isMuted}
      onPress={() => setMuted(!isMuted)}
    />
  );
}

export function SpeakerButton({ size }: AudioButtonProps) {
  const { t } = useTranslation("calls");
  const isSpeakerOn = useCallStore((state) => state.isSpeakerOn);
  return (
    <CallButton
      icon={SpeakerHighIcon}
      label={t("actions.speaker")}
      size={size}
      isSelected={isSpeakerOn}
      onPress={() => setSpeakerOn(!isSpeakerOn)}
    />
  );
}
