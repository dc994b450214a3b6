import { router } from "expo-router";
import { SignpostIcon } from "phosphor-react-native/src/icons/Signpost";
import { useTranslation } from "react-i18next";

import { Screen } from "../ui/Screen";
import { EmptyState } from "../ui/states/EmptyState";

export function NotFoundScreen() {
  const { t } = useTranslation("shell");
  return (
    <Screen>
      <EmptyState
        icon={SignpostIcon}
        title={t("notFound.title")}
        message={t("notFound.message")}
        action={{
          label: t("notFound.action"),
          onPress: () => router.dismissTo("/"),
        }}
      />
    </Screen>
  );
}
