import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { useTheme } from "../theme/useTheme";
import {
  type SettingsRowContent,
  SettingsRowLayout,
} from "./SettingsRowLayout";

interface SettingsSwitchRowProps extends SettingsRowContent {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the control; the switch only displays `value`. */
export function SettingsSwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SettingsSwitchRowProps) {
  const { colors } = useTheme();
  return (
    <SettingsRowLayout
      accessibilityRole="switch"
      aria-checked={value}
      onPress={() => {
        onValueChange(!value);
      }}
      {...rowProps}
    >
      <View aria-hidden style={styles.control}>
        <Switch value={value} color={colors.accent.fill} />
      </View>
    </SettingsRowLayout>
  );
}

const styles = StyleSheet.create({ control: { pointerEvents: "none" } });
