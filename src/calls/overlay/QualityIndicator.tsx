import { CellSignalFullIcon } from "phosphor-react-native/src/icons/CellSignalFull";
import { CellSignalLowIcon } from "phosphor-react-native/src/icons/CellSignalLow";
import { CellSignalMediumIcon } from "phosphor-react-native/src/icons/CellSignalMedium";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../../ui/Icon";
import { useMediaStore } from "../mediaStore";

const APPEARANCES = {
  good: { icon: CellSignalFullIcon, tone: "success" },
  fair: { icon: CellSignalMediumIcon, tone: "warning" },
  poor: { icon: CellSignalLowIcon, tone: "danger" },
} as const;

export function QualityIndicator() {
  const { t } = useTranslation("calls");
  const quality = useMediaStore((state) => state.quality);

  return (
    quality && (
      <View accessible role="img" aria-label={t(`quality.${quality}`)}>
        <Icon {...APPEARANCES[quality]} size={20} weight="fill" />
      </View>
    )
  );
}
