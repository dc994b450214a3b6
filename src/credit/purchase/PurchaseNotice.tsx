import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useTranslation } from "react-i18next";

import { Banner } from "../../ui/Banner";

const APPEARANCES = {
  canceled: { hue: "neutral", icon: InfoIcon },
  failed: { hue: "danger", icon: WarningCircleIcon },
  offline: { hue: "warning", icon: CloudSlashIcon },
  pending: { hue: "warning", icon: ClockIcon },
  unconfirmed: { hue: "warning", icon: ClockIcon },
} as const;

export type PurchaseNoticeKind = keyof typeof APPEARANCES;

export function PurchaseNotice({ kind }: { kind: PurchaseNoticeKind | null }) {
  const { t } = useTranslation("credit");
  return (
    kind && <Banner {...APPEARANCES[kind]} message={t(`buy.notices.${kind}`)} />
  );
}
