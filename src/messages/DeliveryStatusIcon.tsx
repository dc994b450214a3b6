import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { ChecksIcon } from "phosphor-react-native/src/icons/Checks";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../ui/Icon";
import type { MessageStatus } from "./data/types";

// Read differs from delivered in weight as well as colour, for users who cannot distinguish the hues.
const STATUS_ICONS: Record<MessageStatus, ComponentProps<typeof Icon>> = {
  sending: { icon: ClockIcon, tone: "muted" },
  sent: { icon: CheckIcon, tone: "muted" },
  delivered: { icon: ChecksIcon, tone: "muted" },
  read: { icon: ChecksIcon, tone: "accent", weight: "bold" },
  failed: { icon: WarningCircleIcon, tone: "danger", weight: "fill" },
};

export function DeliveryStatusIcon({ status }: { status: MessageStatus }) {
  const { t } = useTranslation("messages");
  return (
    <View role="img" aria-label={t(`status.${status}`)}>
      <Icon size={16} {...STATUS_ICONS[status]} />
    </View>
  );
}
