import { ArrowDownLeftIcon } from "phosphor-react-native/src/icons/ArrowDownLeft";
import { ArrowUpRightIcon } from "phosphor-react-native/src/icons/ArrowUpRight";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatTime } from "../../i18n/formatting";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { useIsLargeText } from "../../ui/text/useIsLargeText";
import { radii, spacing } from "../../ui/theme/tokens";
import { getParties, isStartedByViewer } from "../call";
import { CallAvatar } from "../CallAvatar";
import { getCallOutcome } from "../callOutcome";
import { usePartyNames } from "../partyNames";
import { useRedial } from "../useRedial";
import { describeCall, summarizeCalls } from "./callDescriptions";
import type { CallGroup } from "./groupCalls";

const AVATAR_SIZE = 48;

interface CallGroupRowProps {
  calls: CallGroup["calls"];
  isExpanded: boolean;
  onPress: () => void;
}

export function CallGroupRow({
  calls,
  isExpanded,
  onPress,
}: CallGroupRowProps) {
  const { t } = useTranslation("calls");
  const redial = useRedial();
  const [newestCall] = calls;
  const parties = getParties(newestCall);
  const [callee] = parties;
  const isMissed = getCallOutcome(newestCall) === "missed";
  const names = usePartyNames(parties);
  const calleeName = usePartyNames(parties.slice(0, 1));
  const title =
    calls.length > 1
      ? t("history.repeated", { names, value: calls.length })
      : names;

  return (
    <>
      <ListRow
        aria-expanded={isExpanded}
        leading={<CallAvatar parties={parties} size={AVATAR_SIZE} />}
        title={isMissed ? t("history.missed", { title }) : title}
        titleLineCount={isMissed ? 2 : 1}
        titleTone={isMissed ? "danger" : "default"}
        subtitle={<CallGroupSummary calls={calls} />}
        actions={
          callee && (
            <IconButton
              icon={
                newestCall.kind === "app_video" ? VideoCameraIcon : PhoneIcon
              }
              label={t("history.call", { name: calleeName })}
              variant="soft"
              hue={callee.phoneLeg?.perMinuteCents ? "paid" : "accent"}
              weight="fill"
              onPress={() => redial(callee, newestCall.kind)}
            />
          )
        }
        onPress={onPress}
        style={styles.row}
      />
      {isExpanded && (
        <Card style={styles.entries}>
          {calls.map((call) => (
            <View key={call.ownParticipant.id} accessible style={styles.entry}>
              <Text variant="secondary" tone="muted" style={styles.description}>
                {describeCall(call, t)}
              </Text>
              <Text variant="secondary" tone="muted">
                {formatTime(call.startedAt)}
              </Text>
            </View>
          ))}
        </Card>
      )}
    </>
  );
}

function CallGroupSummary({ calls }: Pick<CallGroup, "calls">) {
  const { t } = useTranslation("calls");
  const isLargeText = useIsLargeText();
  const [newestCall] = calls;

  return (
    <View style={!isLargeText && styles.inlineDetails}>
      <View aria-label={describeCall(newestCall, t)} style={styles.summary}>
        <Icon
          icon={
            isStartedByViewer(newestCall) ? ArrowUpRightIcon : ArrowDownLeftIcon
          }
          size={16}
          tone="muted"
        />
        <Text variant="secondary" tone="muted" style={styles.summaryText}>
          {summarizeCalls(calls, t)}
        </Text>
      </View>
      <Text variant="caption" tone="muted" style={styles.time}>
        {formatTime(newestCall.startedAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingEnd: 10 },
  inlineDetails: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  summary: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
  },
  summaryText: { flexShrink: 1 },
  time: { flexShrink: 0 },
  description: { flexGrow: 1, flexShrink: 1 },
  entries: {
    gap: 10,
    marginStart: spacing.gutter + AVATAR_SIZE + spacing.md,
    marginEnd: spacing.gutter,
    marginBottom: 6,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
  entry: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
