import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../ui/Button";
import { Spinner } from "../../ui/Spinner";

// A header with a height would be replaced by a prepended row that is not measured yet.
// FlashList would anchor on that row, and its real height would then move the others.
export const OVERLAID_HEADER_STYLE = { height: 0, marginBottom: -1, zIndex: 1 };

interface HistoryStatusProps {
  hasOlder: boolean;
  hasError: boolean;
  onRetry: () => void;
}

/** Has the same height in every state, so that the messages below it do not move. */
export function HistoryStatus({
  hasOlder,
  hasError,
  onRetry,
}: HistoryStatusProps) {
  const { t } = useTranslation("messages");
  return (
    <View style={styles.status}>
      {hasOlder && !hasError && <Spinner />}
      {hasOlder && hasError && (
        <Button
          label={t("loadOlder")}
          icon={ArrowClockwiseIcon}
          variant="soft"
          hue="neutral"
          size="small"
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: "center", justifyContent: "center", minHeight: 56 },
});
