import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { AcornIcon } from "phosphor-react-native/src/icons/Acorn";
import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { RobotIcon } from "phosphor-react-native/src/icons/Robot";
import { SpeakerHifiIcon } from "phosphor-react-native/src/icons/SpeakerHifi";

import type { Schemas } from "../api/types";
import type { IconComponent } from "../ui/Icon";

export type VoiceEffect = Schemas["VoiceEffect"];

export const VOICE_EFFECTS: readonly VoiceEffect[] = [
  "none",
  "chipmunk",
  "deep",
  "robot",
  "echo",
];

export const VOICE_EFFECT_ICONS: Record<VoiceEffect, IconComponent> = {
  none: MicrophoneIcon,
  chipmunk: AcornIcon,
  deep: SpeakerHifiIcon,
  robot: RobotIcon,
  echo: BroadcastIcon,
};
