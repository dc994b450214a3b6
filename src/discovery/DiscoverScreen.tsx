import { router } from "expo-router";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCurrentUser } from "../auth/sessionStore";
import { ConnectionBanner } from "../connection/ConnectionBanner";
import { ReceivedRequestsPreview } from "../friends/ReceivedRequestsPreview";
import { PinCard } from "../profile/PinCard";
import { sharePin } from "../profile/sharePin";
import { Screen } from "../ui/Screen";
import { SectionLabel } from "../ui/SectionLabel";
import { TabHeader } from "../ui/TabHeader";
import { spacing } from "../ui/theme/tokens";
import { DiscoveryTile } from "./DiscoveryTile";

export function DiscoverScreen() {
  const { t } = useTranslation(["discovery", "profile"]);
  const { pin } = useCurrentUser();

  return (
    <Screen
      isScrollable
      header={
        <>
          <TabHeader title={t("title")} />
          <ConnectionBanner style={styles.banner} />
        </>
      }
      style={styles.content}
    >
      <View style={styles.tiles}>
        <DiscoveryTile
          icon={QrCodeIcon}
          hue="accent"
          title={t("pin.title")}
          description={t("pin.description")}
          onPress={() => router.navigate("/find-by-pin")}
        />
        <DiscoveryTile
          icon={ExportIcon}
          hue="success"
          title={t("profile:pin.share")}
          description={t("shareDescription")}
          onPress={() => sharePin(pin)}
        />
      </View>
      <ReceivedRequestsPreview />
      <View style={styles.section}>
        <SectionLabel title={t("ownPinTitle")} />
        <PinCard />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
  content: { gap: spacing.xl },
  tiles: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  section: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
