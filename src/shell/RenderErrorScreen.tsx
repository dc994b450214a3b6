import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";

import { Screen } from "../ui/Screen";
import { ErrorState } from "../ui/states/ErrorState";
import { UiProvider } from "../ui/UiProvider";

/** Replaces the root layout after a render error, so it mounts its own `UiProvider`. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation("shell");
  return (
    <UiProvider>
      <Screen>
        <ErrorState message={t("renderError")} onRetry={() => void retry()} />
      </Screen>
    </UiProvider>
  );
}
