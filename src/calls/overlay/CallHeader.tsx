import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOffline } from "../../api/connectionStore";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import { UserText } from "../../ui/UserText";
import { getPeerUsers } from "../call";
import { setMinimized } from "../callActions";
import { getCallStatus } from "../callStatus";
import { type LiveCall, useCallStore } from "../callStore";
import { formatNames } from "../formatNames";
import { CallTimer } from "./CallTimer";

export function CallHeader({ call }: { call: LiveCall }) {
  const { t } = useTranslation("calls");
  const isOffline = useIsOffline();
  const status = useCallStore((state) =>
    isOffline ? "reconnecting" : getCallStatus(call, state.connectionStatuses),
  );

  return (
    <View style={styles.header}>
      <IconButton
        icon={CaretDownIcon}
        label={t("actions.minimize")}
        variant="soft"
        weight="bold"
        onPress={() => setMinimized(true)}
      />
      <View style={styles.titles}>
        <UserText
          role="heading"
          text={formatNames(getPeerUsers(call))}
          variant="header"
          numberOfLines={1}
        />
        <View style={styles.statusLine}>
          {call.joinedAtMs !== null && (
            <CallTimer joinedAtMs={call.joinedAtMs} />
          )}
          <Text aria-hidden variant="caption" tone="muted">
            ·
          </Text>
          <Text
            aria-live="polite"
            variant="caption"
            tone={
              status === "reconnecting" || status === "held"
                ? "warning"
                : "muted"
            }
          >
            {t(`status.${status}`)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.gutter - spacing.xxs,
  },
  titles: { flex: 1 },
  statusLine: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs },
});
