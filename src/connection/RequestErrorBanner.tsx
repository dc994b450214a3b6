import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "../api/ApiError";
import { getErrorMessage } from "../api/getErrorMessage";
import { Banner } from "../ui/Banner";

interface RequestErrorBannerProps {
  error: Error | null;
  onRetry?: () => void;
}

/** Explains why a form's request failed. Renders nothing without an error. */
export function RequestErrorBanner({
  error,
  onRetry,
}: RequestErrorBannerProps) {
  const { t } = useTranslation("common");
  const isOffline = hasErrorCode(error, "offline");

  if (!error) {
    return null;
  }
  return (
    <Banner
      hue={isOffline ? "warning" : "danger"}
      icon={isOffline ? CloudSlashIcon : WarningCircleIcon}
      message={getErrorMessage(error)}
      action={onRetry && { label: t("retry"), onPress: onRetry }}
    />
  );
}
