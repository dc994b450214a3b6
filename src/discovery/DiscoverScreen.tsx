import { router } from "expo-router";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCurrentUser } from "../auth/sessionStore";
import { TrendingFeed } from "../channels/discovery/TrendingFeed";
import { ConnectionBanner } from "../connection/ConnectionBanner";
import { ReceivedRequestsPreview } from "../friends/ReceivedRequestsPreview";
import { sharePin } from "../profile/sharePin";
import { IconButton } from "../ui/IconButton";
import { Screen } from "../ui/Screen";
import { TabHeader } from "../ui/TabHeader";
import { spacing } from "../ui/theme/tokens";
import { DiscoveryTile } from "./DiscoveryTile";

export function DiscoverScreen() {
  const { t } = useTranslation(["discovery", "profile", "common"]);
  const { pin } = useCurrentUser();

  return (
    <Screen
      header={
        <>
          <TabHeader
            title={t("title")}
            action={
              <IconButton
                icon={MagnifyingGlassIcon}
                label={t("common:search")}
                variant="soft"
                onPress={() => router.navigate("/discover-search")}
              />
            }
          />
          <ConnectionBanner style={styles.banner} />
        </>
      }
    >
      <TrendingFeed
        header={
          <>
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
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
  tiles: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});
