import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOffline } from "../../api/connectionStore";
import { Text } from "../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";
import { SCREEN_HEADER_HEIGHT, spacing } from "../../ui/theme/tokens";
import { UserText } from "../../ui/UserText";
import { getParties } from "../call";
import { getCallStatus } from "../callStatus";
import type { LiveCall } from "../callStore";
import { getCallUsage } from "../callUsage";
import { useMediaStore } from "../mediaStore";
import { usePartyNames } from "../partyNames";
import { formatRate } from "../phone/formatRate";
import { CallTimer } from "./CallTimer";
import { MinimizeButton } from "./MinimizeButton";
import { QualityIndicator } from "./QualityIndicator";

export function CallHeader({ call }: { call: LiveCall }) {
  const { t } = useTranslation("calls");
  const names = usePartyNames(getParties(call));
  const { perMinuteCents } = getCallUsage(call, 0);
  const isOffline = useIsOffline();
  const status = useMediaStore((state) =>
    isOffline ? "reconnecting" : getCallStatus(call, state.connectionStatuses),
  );

  return (
    <View style={styles.header}>
      <MinimizeButton />
      <View style={styles.titles}>
        <UserText
          role="heading"
          text={names}
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        />
        <View style={styles.statusLine}>
          {call.joinedAtMs !== null && (
            <CallTimer joinedAtMs={call.joinedAtMs} />
          )}
          <Text
            aria-hidden
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t("separator", { ns: "common" }).trimEnd()}
          </Text>
          <Text
            aria-live="polite"
            style={styles.status}
            variant="caption"
            tone={
              status === "reconnecting" || status === "held"
                ? "warning"
                : "muted"
            }
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {status === "connected"
              ? formatRate(perMinuteCents)
              : t(`status.${status}`)}
          </Text>
        </View>
      </View>
      {status === "connected" && <QualityIndicator />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SCREEN_HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.gutter - spacing.xxs,
  },
  titles: { flex: 1 },
  statusLine: { flexDirection: "row", flexWrap: "wrap" },
  status: { marginStart: spacing.xs },
});
