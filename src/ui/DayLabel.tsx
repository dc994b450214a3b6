import { StyleSheet } from "react-native";

import { formatDayLabel } from "../i18n/formatting";
import { useCurrentDay } from "../i18n/useCurrentDay";
import { SectionLabel } from "./SectionLabel";
import { spacing } from "./theme/tokens";

/** The heading of a list's rows from one day, such as "Today". */
export function DayLabel({ timestamp }: { timestamp: string }) {
  useCurrentDay();
  return (
    <SectionLabel title={formatDayLabel(timestamp)} style={styles.label} />
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: 6,
  },
});
