import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { useTranslation } from "react-i18next";

import { Screen } from "../ui/Screen";
import { EmptyState } from "../ui/states/EmptyState";
import { TabHeader } from "../ui/TabHeader";

export function ChannelsScreen() {
  const { t } = useTranslation("channels");
  return (
    <Screen header={<TabHeader title={t("title")} />}>
      <EmptyState
        icon={BroadcastIcon}
        title={t("emptyTitle")}
        message={t("emptyMessage")}
      />
    </Screen>
  );
}
