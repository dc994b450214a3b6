import { VirtualList } from "../../ui/VirtualList";
import { GpsSlashIcon } from "phosphor-react-native/src/icons/GpsSlash";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { useTransition } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RequestErrorState } from "../../connection/RequestErrorState";
import { UserRow } from "../../friends/UserRow";
import { EmptyState } from "../../ui/states/EmptyState";
import { ListSkeleton } from "../../ui/states/ListSkeleton";
import { Skeleton } from "../../ui/states/Skeleton";
import { radii, spacing } from "../../ui/theme/tokens";
import { useBottomInset } from "../../ui/useBottomInset";
import { LocationError } from "./locationSharing";
import { MAP_HEIGHT, NearbyMap } from "./NearbyMap";
import { useNearbyUsers } from "./useNearbyUsers";

export function NearbyResults() {
  const { t } = useTranslation(["discovery", "common"]);
  const { data, error, refetch } = useNearbyUsers();
  const bottomInset = useBottomInset();
  // Only a search that the user starts shows the skeleton again.
  const [isSearching, startSearch] = useTransition();
  const searchAgain = () =>
    startSearch(async () => {
      await refetch();
    });

  if (error instanceof LocationError && !isSearching) {
    return (
      <EmptyState
        icon={GpsSlashIcon}
        hue="warning"
        title={t(`nearby.${error.reason}.title`)}
        message={t(`nearby.${error.reason}.message`)}
        action={{ label: t("common:retry"), onPress: searchAgain }}
      />
    );
  }
  if (data && data.items.length > 0) {
    return (
      <VirtualList
        data={data.items}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item: { user, distanceKm } }) => (
          <UserRow
            user={user}
            subtitle={
              distanceKm === 0
                ? t("nearby.sameCell")
                : t("nearby.distance", { distanceKm })
            }
          />
        )}
        ListHeaderComponent={<NearbyMap {...data} />}
        ListHeaderComponentStyle={styles.section}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
    );
  }
  if (error && !isSearching) {
    return <RequestErrorState error={error} onRetry={searchAgain} />;
  }
  if (data && !isSearching) {
    return (
      <EmptyState
        icon={UsersIcon}
        hue="success"
        title={t("nearby.empty.title")}
        message={t("nearby.empty.message")}
        action={{ label: t("nearby.empty.action"), onPress: searchAgain }}
      />
    );
  }
  return (
    <>
      <View style={styles.section}>
        <Skeleton width="100%" height={MAP_HEIGHT} radius={radii.card} />
      </View>
      <ListSkeleton rowCount={4} avatarSize={48} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.gutter, paddingVertical: 6 },
});
