import { useTranslation } from "react-i18next";

import { ErrorState } from "../../ui/states/ErrorState";
import { ListSkeleton } from "../../ui/states/ListSkeleton";
import { refreshConversations } from "../data/actions";

export function ListLoadState({
  loadState,
}: {
  loadState: "loading" | "error";
}) {
  const { t } = useTranslation("conversations");
  return loadState === "loading" ? (
    <ListSkeleton rowCount={7} />
  ) : (
    <ErrorState message={t("list.error")} onRetry={refreshConversations} />
  );
}
