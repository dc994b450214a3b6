import { useIsFocused } from "expo-router";
import { CameraSlashIcon } from "phosphor-react-native/src/icons/CameraSlash";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getAppLinkPath } from "../../links/appLinks";
import { usePermission } from "../../services/usePermission";
import { useServices } from "../../services/useServices";
import { Banner } from "../../ui/Banner";
import { ErrorState } from "../../ui/states/ErrorState";
import { PermissionDeniedState } from "../../ui/states/PermissionDeniedState";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";

interface QrScannerPanelProps {
  /** Receives the route of a scanned PIN or channel link. */
  onLinkScan: (path: string) => void;
}

export function QrScannerPanel({ onLinkScan }: QrScannerPanelProps) {
  const { t } = useTranslation("discovery");
  const services = useServices();
  const styles = useStyles();
  const { status, requestPermission, openSettings } = usePermission("camera");
  // A screen beneath another stays mounted, and would keep the camera on.
  const isFocused = useIsFocused();
  const [error, setError] = useState<"cameraFailed" | "unrelatedCode">();

  useEffect(() => {
    if (status === "undetermined") {
      void requestPermission();
    }
  }, [requestPermission, status]);

  function handleScan(text: string) {
    const path = getAppLinkPath(text, services.serverUrl);
    if (path) {
      onLinkScan(path);
    } else {
      setError("unrelatedCode");
    }
  }

  if (status === "denied") {
    return (
      <PermissionDeniedState
        icon={CameraSlashIcon}
        title={t("scanner.denied.title")}
        message={t("scanner.denied.message")}
        onOpenSettings={openSettings}
      />
    );
  }
  if (error === "cameraFailed") {
    return (
      <ErrorState
        message={t("scanner.cameraFailed")}
        onRetry={() => setError(undefined)}
      />
    );
  }
  return (
    <View style={styles.panel}>
      <View style={styles.preview}>
        {status === "granted" && isFocused && (
          <services.QrScanner
            onScan={handleScan}
            onError={() => setError("cameraFailed")}
          />
        )}
        <View style={styles.viewfinder} />
      </View>
      {error ? (
        <Banner icon={WarningCircleIcon} message={t("scanner.unrelatedCode")} />
      ) : (
        <Text variant="secondary" tone="muted" align="center">
          {t("scanner.hint")}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { gap: spacing.md },
  preview: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.sheet,
    overflow: "hidden",
    backgroundColor: colors.raised,
  },
  viewfinder: {
    width: "62%",
    aspectRatio: 1,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.onMedia,
    pointerEvents: "none",
  },
}));
