import { DisclosureIcon } from "../DisclosureIcon";
import {
  type SettingsRowContent,
  SettingsRowLayout,
} from "./SettingsRowLayout";

interface SettingsRowProps extends SettingsRowContent {
  value?: string;
  onPress?: () => void;
  isDestructive?: boolean;
}

export function SettingsRow(rowProps: SettingsRowProps) {
  const opensScreen = rowProps.onPress !== undefined && !rowProps.isDestructive;
  return (
    <SettingsRowLayout {...rowProps}>
      {opensScreen && <DisclosureIcon />}
    </SettingsRowLayout>
  );
}
