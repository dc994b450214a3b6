import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";

export function NoResultsState({ message }: { message: string }) {
  const { t } = useTranslation("common");
  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={t("noResults")}
      message={message}
    />
  );
}
