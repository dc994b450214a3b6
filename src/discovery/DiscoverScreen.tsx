import { router } from "expo-router";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ConnectionBanner } from "../connection/ConnectionBanner";
import { PinCard } from "../profile/PinCard";
import { Screen } from "../ui/Screen";
import { SectionLabel } from "../ui/SectionLabel";
import { TabHeader } from "../ui/TabHeader";
import { spacing } from "../ui/theme/tokens";
import { DiscoveryTile } from "./DiscoveryTile";

export function DiscoverScreen() {
  const { t } = useTranslation("discovery");
  return (
    <Screen
      isScrollable
      isPadded
      header={
        <>
          <TabHeader title={t("title")} />
          <ConnectionBanner style={styles.banner} />
        </>
      }
    >
      <DiscoveryTile
        icon={QrCodeIcon}
        hue="accent"
        title={t("pin.title")}
        description={t("pin.description")}
        onPress={() => router.navigate("/find-by-pin")}
      />
      <SectionLabel title={t("ownPinTitle")} style={styles.sectionLabel} />
      <PinCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
  sectionLabel: { marginTop: spacing.xl, marginBottom: spacing.sm },
});
