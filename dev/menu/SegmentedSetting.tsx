import { StyleSheet, View } from "react-native";

import { SectionLabel } from "../../src/ui/SectionLabel";
import { type Segment, SegmentedControl } from "../../src/ui/SegmentedControl";
import { spacing } from "../../src/ui/theme/tokens";

interface SegmentedSettingProps<Value extends string> {
  title: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedSetting<Value extends string>({
  title,
  ...controlProps
}: SegmentedSettingProps<Value>) {
  return (
    <View role="group" aria-label={title} style={styles.setting}>
      <SectionLabel title={title} />
      <SegmentedControl {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({ setting: { gap: spacing.sm } });
