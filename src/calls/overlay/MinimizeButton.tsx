import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../ui/IconButton";
import { setMinimized } from "../callActions";

export function MinimizeButton() {
  const { t } = useTranslation("calls");
  return (
    <IconButton
      icon={CaretDownIcon}
      label={t("actions.minimize")}
      variant="soft"
      weight="bold"
      onPress={() => setMinimized(true)}
    />
  );
}
