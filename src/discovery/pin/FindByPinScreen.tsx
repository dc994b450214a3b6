import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PinCard } from "../../profile/PinCard";
import { triggerHaptic } from "../../ui/haptics";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { SectionLabel } from "../../ui/SectionLabel";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { spacing } from "../../ui/theme/tokens";
import { containsPinLink, normalizePin } from "./pinEntry";
import { PinForm } from "./PinForm";
import { QrScannerPanel } from "./QrScannerPanel";

export function FindByPinScreen({ initialPin }: { initialPin: string }) {
  const { t } = useTranslation("discovery");
  const [mode, setMode] = useState<"type" | "scan">("type");
  const [pin, setPin] = useState(() => normalizePin(initialPin));

  function openScannedLink(path: string) {
    triggerHaptic("success");
    if (containsPinLink(path)) {
      setMode("type");
      setPin(normalizePin(path));
    } else {
      router.replace(path);
    }
  }

  return (
    <Screen
      isScrollable
      isPadded
      header={<ScreenHeader title={t("pin.title")} />}
      style={styles.content}
    >
      <SegmentedControl
        segments={[
          { value: "type", label: t("pin.type") },
          { value: "scan", label: t("pin.scan") },
        ]}
        value={mode}
        onChange={setMode}
      />
      {mode === "type" ? (
        <PinForm pin={pin} onChange={setPin} />
      ) : (
        <QrScannerPanel onLinkScan={openScannedLink} />
      )}
      <View style={styles.section}>
        <SectionLabel title={t("ownPinTitle")} />
        <PinCard />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xs },
  section: { gap: spacing.sm },
});
