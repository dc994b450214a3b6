import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";

import { useTheme } from "../theme/useTheme";

export function SheetBackdrop({
  style,
  ...backdropProps
}: BottomSheetBackdropProps) {
  const { t } = useTranslation("common");
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel={t("close")}
      accessibilityHint={t("close")}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colors.scrim }]}
    />
  );
}
