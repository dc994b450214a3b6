import { PhoneXIcon } from "phosphor-react-native/src/icons/PhoneX";
import { SwapIcon } from "phosphor-react-native/src/icons/Swap";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { joinDetails } from "../../i18n/joinDetails";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";
import { useIsLargeText } from "../../ui/text/useIsLargeText";
import { spacing } from "../../ui/theme/tokens";
import { useAnnouncement } from "../../ui/useAnnouncement";
import { useIsNarrowScreen } from "../../ui/useIsNarrowScreen";
import { UserText } from "../../ui/UserText";
import { type Call, getParties, isIncoming } from "../call";
import { endCall, setCallHeld } from "../callActions";
import { CallAvatar } from "../CallAvatar";
import { selectCurrentCall, useCallStore } from "../callStore";
import { usePartyNames } from "../partyNames";
import { useAnswerCall } from "../useAnswerCall";

/** The call that is waiting or held behind the current one, if there is any. */
export function OtherCallBanner() {
  const currentCall = useCallStore(selectCurrentCall);
  const call = useCallStore(({ calls }) =>
    calls.find(({ id }) => id !== currentCall?.id),
  );

  if (!call || !currentCall) return null;
  return (
    <Card style={styles.card}>
      {isIncoming(call) ? (
        <WaitingCall call={call} currentCallId={currentCall.id} />
      ) : (
        <HeldCall call={call} />
      )}
    </Card>
  );
}

function WaitingCall({
  call,
  currentCallId,
}: {
  call: Call;
  currentCallId: string;
}) {
  const { t } = useTranslation(["calls", "common"]);
  const answer = useAnswerCall(call);
  const isLargeText = useIsLargeText();

  return (
    <>
      <View role="alert" style={styles.row}>
        <CallSummary call={call} status={t(`incoming.${call.kind}`)} />
        <IconButton
          icon={PhoneXIcon}
          label={t("common:decline")}
          variant="soft"
          hue="danger"
          weight="fill"
          onPress={() => endCall(call.id)}
        />
      </View>
      <View style={isLargeText ? styles.column : styles.row}>
        <Button
          label={t("actions.endAndAnswer")}
          variant="soft"
          size={isLargeText ? "small" : "medium"}
          isDisabled={answer.isPending}
          onPress={() => answer.mutate({ callIdToEnd: currentCallId })}
          style={!isLargeText && styles.fill}
        />
        <Button
          label={t("actions.holdAndAnswer")}
          hue="success"
          size={isLargeText ? "small" : "medium"}
          isDisabled={answer.isPending}
          onPress={() => answer.mutate({})}
          style={!isLargeText && styles.fill}
        />
      </View>
    </>
  );
}

function HeldCall({ call }: { call: Call }) {
  const { t } = useTranslation("calls");
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View style={styles.row}>
      <CallSummary call={call} status={t("status.held")} />
      <Button
        label={t("actions.swap")}
        icon={isNarrowScreen ? undefined : SwapIcon}
        variant="soft"
        size="small"
        onPress={() => setCallHeld(call.id, false)}
      />
    </View>
  );
}

function CallSummary({ call, status }: { call: Call; status: string }) {
  const parties = getParties(call);
  const names = usePartyNames(parties);
  useAnnouncement(joinDetails([status, names]));
  return (
    <>
      <CallAvatar parties={parties} size={40} />
      <View style={styles.texts}>
        <UserText
          text={names}
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        />
        <Text
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {status}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  column: { gap: spacing.xs },
  texts: { flex: 1, marginStart: spacing.xs },
  fill: { flex: 1 },
});
