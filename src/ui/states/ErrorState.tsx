import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation("common");
  return (
    <EmptyState
      icon={WarningCircleIcon}
      hue="danger"
      title={title ?? t("somethingWentWrong")}
      message={message}
      action={{ label: t("retry"), onPress: onRetry }}
    />
  );
}
