import { router } from "expo-router";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TrendingFeed } from "../channels/discovery/TrendingFeed";
import { ConnectionBanner } from "../connection/ConnectionBanner";
import { useRefetchOnFocus } from "../connection/useRefetchOnFocus";
import { IconButton } from "../ui/IconButton";
import { Screen } from "../ui/Screen";
import { TabHeader } from "../ui/TabHeader";
import { useIsLargeText } from "../ui/text/useIsLargeText";
import { spacing } from "../ui/theme/tokens";
import { DiscoveryTile } from "./DiscoveryTile";
import { RecommendedSection } from "./recommendations/RecommendedSection";
import { useRecommendations } from "./recommendations/useRecommendations";

export function DiscoverScreen() {
  const { t } = useTranslation(["discovery", "common"]);
  const isLargeText = useIsLargeText();
  const recommendationQuery = useRecommendations();
  useRefetchOnFocus(recommendationQuery);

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
        onRefresh={recommendationQuery.refetch}
        header={
          <>
            <View style={[styles.tiles, !isLargeText && styles.row]}>
              <DiscoveryTile
                icon={MapPinIcon}
                hue="success"
                title={t("nearby.title")}
                description={t("nearby.description")}
                onPress={() => router.navigate("/nearby")}
              />
              <DiscoveryTile
                icon={QrCodeIcon}
                hue="accent"
                title={t("pin.title")}
                description={t("pin.description")}
                onPress={() => router.navigate("/find-by-pin")}
              />
            </View>
            <RecommendedSection query={recommendationQuery} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  row: { flexDirection: "row" },
});
