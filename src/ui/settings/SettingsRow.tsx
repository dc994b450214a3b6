import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { StyleSheet } from "react-native";

import { Icon } from "../Icon";
import { UserText } from "../UserText";
import {
  type SettingsRowContent,
  SettingsRowLayout,
} from "./SettingsRowLayout";

interface SettingsRowProps extends SettingsRowContent {
  value?: string;
  onPress?: () => void;
  isDestructive?: boolean;
}

export function SettingsRow({ value, ...rowProps }: SettingsRowProps) {
  const hasCaret = rowProps.onPress !== undefined && !rowProps.isDestructive;
  return (
    <SettingsRowLayout {...rowProps}>
      {value ? (
        <UserText
          text={value}
          variant="secondary"
          tone="muted"
          numberOfLines={1}
          style={styles.value}
        />
      ) : null}
      {hasCaret && (
        <Icon
          icon={CaretRightIcon}
          size={16}
          tone="muted"
          weight="bold"
          isDirectional
        />
      )}
    </SettingsRowLayout>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: "55%" } });
