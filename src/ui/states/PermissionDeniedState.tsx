import { useTranslation } from "react-i18next";

import type { IconComponent } from "../Icon";
import { EmptyState } from "./EmptyState";

interface PermissionDeniedStateProps {
  icon: IconComponent;
  title: string;
  /** Why the feature needs the permission. */
  message: string;
  onOpenSettings: () => void;
}

export function PermissionDeniedState({
  onOpenSettings,
  ...stateProps
}: PermissionDeniedStateProps) {
  const { t } = useTranslation("common");
  return (
    <EmptyState
      {...stateProps}
      hue="warning"
      action={{ label: t("openSettings"), onPress: onOpenSettings }}
    />
  );
}
