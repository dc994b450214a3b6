import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCurrentUser } from "../../auth/sessionStore";
import type { PublicUser } from "../../friends/types";
import { useServices } from "../../services/useServices";
import { UserAvatar } from "../../ui/avatar/UserAvatar";
import { Badge } from "../../ui/Badge";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import { applyOpacity } from "../../ui/theme/tones";
import { useTheme } from "../../ui/theme/useTheme";
import { getCellCenter, getMapRegion } from "./geohash";
import type { NearbyResult } from "./useNearbyUsers";

export const MAP_HEIGHT = 264;
const MIN_RADIUS_KM = 6;
// Keeps the farthest marker inside the map.
const RADIUS_MARGIN_RATIO = 1.25;

/** One marker for each cell, at its center. Renders nothing on a device without maps. */
export function NearbyMap({ ownGeohash, items }: NearbyResult) {
  const { t } = useTranslation("discovery");
  const services = useServices();
  const currentUser = useCurrentUser();
  const { scheme } = useTheme();
  const styles = useStyles();

  if (!services.MapView) {
    return null;
  }
  const cells = new Map<string, CellMarkerProps>([
    [ownGeohash, { user: currentUser, userCount: 1, isOwn: true }],
  ]);
  for (const { geohash, user } of items) {
    const cell = cells.get(geohash) ?? { user, userCount: 0, isOwn: false };
    cells.set(geohash, { ...cell, userCount: cell.userCount + 1 });
  }
  const radiusKm = Math.max(
    MIN_RADIUS_KM,
    ...items.map((item) => item.distanceKm),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t("nearby.mapLabel")}
      style={styles.map}
    >
      <services.MapView
        colorScheme={scheme}
        region={getMapRegion(ownGeohash, radiusKm * RADIUS_MARGIN_RATIO)}
        markers={Array.from(cells, ([geohash, cell]) => ({
          id: geohash,
          coordinates: getCellCenter(geohash),
          content: <CellMarker {...cell} />,
        }))}
      />
    </View>
  );
}

interface CellMarkerProps {
  user: PublicUser;
  userCount: number;
  isOwn: boolean;
}

function CellMarker({ user, userCount, isOwn }: CellMarkerProps) {
  const styles = useStyles();
  return (
    <View style={[styles.marker, isOwn && styles.ownMarker]}>
      <View style={styles.avatarOutline}>
        <UserAvatar userId={user.id} photoUrl={user.avatarUrl} size={32} />
      </View>
      {userCount > 1 && <Badge count={userCount} style={styles.badge} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: {
    height: MAP_HEIGHT,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: "hidden",
  },
  marker: { padding: spacing.sm, borderRadius: radii.pill },
  ownMarker: { backgroundColor: applyOpacity(colors.accent.fill, 0.4) },
  avatarOutline: {
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.onMedia,
  },
  badge: { position: "absolute", top: 0, end: 0 },
}));
