import { CaretUpIcon } from "phosphor-react-native/src/icons/CaretUp";
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { useDirection } from "../../i18n/direction";
import { Icon } from "../../ui/Icon";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import {
  durations,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from "../../ui/theme/tokens";
import type { VoiceRecording } from "./VoiceRecording";

const CANCEL_DISTANCE = 110;
const LOCK_DISTANCE = 70;
const HELD_SCALE = 1.4;

interface RecordButtonProps {
  recording: VoiceRecording;
  isHeld: boolean;
}

/** Records while held. A slide towards the start edge cancels; a slide up, or a tap, locks the recording. */
export function RecordButton({ recording, isHeld }: RecordButtonProps) {
  const { t } = useTranslation("voiceNotes");
  const styles = useStyles();
  const directionSign = useDirection() === "rtl" ? 1 : -1;

  const pan = usePanGesture({
    testID: "record-gesture",
    disableReanimated: true,
    onBegin: () => void recording.startRecording(),
    onUpdate: ({ translationX, translationY }) => {
      if (translationX * directionSign >= CANCEL_DISTANCE) {
        void recording.discardRecording();
      } else if (-translationY >= LOCK_DISTANCE) {
        recording.lockRecording();
      }
    },
    onFinalize: () => recording.releaseButton(),
  });
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scale: withTiming(isHeld ? HELD_SCALE : 1, {
          duration: durations.fadeMs,
        }),
      },
    ],
  }));

  function startLockedRecording(): void {
    void recording.startRecording();
    recording.lockRecording();
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="button"
        aria-label={t("record")}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={startLockedRecording}
        style={styles.touchTarget}
      >
        <Animated.View style={[styles.button, scaleStyle]}>
          <Icon icon={MicrophoneIcon} size={20} tone="onAccent" weight="fill" />
        </Animated.View>
        {isHeld && (
          <View style={styles.lockHint}>
            <Icon icon={LockKeyIcon} size={20} weight="fill" />
            <Icon icon={CaretUpIcon} size={16} tone="muted" weight="bold" />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: {
    alignItems: "center",
    justifyContent: "center",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
  button: {
    padding: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.accent.fill,
  },
  lockHint: {
    position: "absolute",
    bottom: 62,
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 9,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
