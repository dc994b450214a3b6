import { router } from "expo-router";
import { ChatTeardropTextIcon } from "phosphor-react-native/src/icons/ChatTeardropText";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../ui/states/EmptyState";

export function EmptyConversationList() {
  const { t } = useTranslation("conversations");
  return (
    <EmptyState
      hasAvatars
      icon={ChatTeardropTextIcon}
      title={t("list.emptyTitle")}
      message={t("list.emptyMessage")}
      action={{
        label: t("findFriends"),
        onPress: () => router.navigate("/discover"),
      }}
      secondaryAction={{
        label: t("list.sharePin"),
        onPress: () => router.navigate("/my-qr-code"),
      }}
    />
  );
}
