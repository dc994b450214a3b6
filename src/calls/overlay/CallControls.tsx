import { DotsNineIcon } from "phosphor-react-native/src/icons/DotsNine";
import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { PhoneDisconnectIcon } from "phosphor-react-native/src/icons/PhoneDisconnect";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { WalletIcon } from "phosphor-react-native/src/icons/Wallet";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { openBuyCredit } from "../../credit/purchase/buyCreditStore";
import { Button } from "../../ui/Button";
import { useIsLargeText } from "../../ui/text/useIsLargeText";
import { spacing } from "../../ui/theme/tokens";
import type { Call } from "../call";
import { endCall, setCallHeld } from "../callActions";
import { AddPersonButton } from "./AddPersonButton";
import { MuteButton, SpeakerButton } from "./AudioButtons";
import { CallButton } from "./CallButton";
import { CameraButtons } from "./CameraButtons";

interface CallControlsProps {
  call: Call;
  isKeypadOpen: boolean;
  onToggleKeypad: () => void;
}

export function CallControls({
  call,
  isKeypadOpen,
  onToggleKeypad,
}: CallControlsProps) {
  const { t } = useTranslation("calls");
  const { isHeld } = call.ownParticipant;

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <MuteButton />
        <SpeakerButton />
        {call.bridgeId ? (
          <>
            <CallButton
              icon={DotsNineIcon}
              weight="bold"
              label={t("actions.keypad")}
              isSelected={isKeypadOpen}
              onPress={onToggleKeypad}
            />
            <CallButton
              icon={WalletIcon}
              hue="paid"
              label={t("actions.buyCredit")}
              onPress={openBuyCredit}
            />
          </>
        ) : (
          <CameraButtons callId={call.id} />
        )}
      </View>
      <View style={styles.row}>
        <AddPersonButton call={call} />
        <CallButton
          icon={isHeld ? PlayIcon : PauseIcon}
          label={t(isHeld ? "actions.resume" : "actions.hold")}
          isSelected={isHeld}
          onPress={() => setCallHeld(call.id, !isHeld)}
        />
        <View style={styles.endColumn}>
          <EndButton callId={call.id} />
        </View>
      </View>
    </View>
  );
}

/** At a large text size the label does not fit a pill, so it becomes a caption. */
function EndButton({ callId }: { callId: string }) {
  const { t } = useTranslation("calls");
  const buttonProps = {
    icon: PhoneDisconnectIcon,
    label: t("actions.end"),
    variant: "filled",
    hue: "danger",
    onPress: () => endCall(callId),
  } as const;

  return useIsLargeText() ? (
    <CallButton {...buttonProps} />
  ) : (
    <Button {...buttonProps} iconWeight="fill" style={styles.endButton} />
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingTop: 6 },
  row: { flexDirection: "row" },
  endColumn: { flex: 2, flexDirection: "row", alignItems: "flex-start" },
  endButton: { flex: 1, minHeight: 56, marginHorizontal: spacing.xxs },
});
