import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import { retryMessage } from "../data/actions";
import type { Message } from "../data/types";
import { requestDiscard } from "../menu/requestDeletion";

export function SendFailureNotice({ message }: { message: Message }) {
  const { t } = useTranslation(["messages", "common", "errors"]);
  const reason = message.errorCode
    ? t(message.errorCode, { ns: "errors", defaultValue: t("status.failed") })
    : t("failure.expired");

  return (
    <View style={styles.notice}>
      <Text
        role="alert"
        variant="caption"
        tone="danger"
        align="end"
        style={styles.reason}
      >
        {reason}
      </Text>
      <View style={styles.actions}>
        <IconButton
          icon={TrashIcon}
          label={t("failure.delete")}
          variant="soft"
          size="small"
          onPress={() => void requestDiscard(message)}
        />
        <Button
          label={t("common:retry")}
          icon={ArrowClockwiseIcon}
          variant="soft"
          size="small"
          onPress={() => retryMessage(message.id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignSelf: "stretch",
    columnGap: spacing.sm,
    paddingVertical: 6,
  },
  actions: { flexDirection: "row", gap: spacing.sm },
  reason: { flexGrow: 1, flexBasis: 150 },
});
