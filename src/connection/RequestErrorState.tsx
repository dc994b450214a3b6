import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "../api/ApiError";
import { getErrorMessage } from "../api/getErrorMessage";
import { EmptyState } from "../ui/states/EmptyState";
import { ErrorState } from "../ui/states/ErrorState";

interface RequestErrorStateProps {
  error: Error;
  onRetry: () => void;
}

/** Replaces content that failed to load. */
export function RequestErrorState({ error, onRetry }: RequestErrorStateProps) {
  const { t } = useTranslation(["shell", "common"]);

  if (!hasErrorCode(error, "offline")) {
    return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon={CloudSlashIcon}
      hue="warning"
      title={t("noConnection.title")}
      message={t("noConnection.message")}
      action={{ label: t("common:retry"), onPress: onRetry }}
    />
  );
}
