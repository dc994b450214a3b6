import { decode, encode } from "ngeohash";

import type { Coordinates } from "../../services/Geolocation";
import type { MapViewProps } from "../../services/MapView";

const GEOHASH_LENGTH = 5;
const KM_PER_LATITUDE_DEGREE = 111.2;

export function encodeGeohash({ latitude, longitude }: Coordinates): string {
  return encode(latitude, longitude, GEOHASH_LENGTH);
}

export function getCellCenter(geohash: string): Coordinates {
  const { latitude, longitude } = decode(geohash);
  return { latitude, longitude };
}

export function getMapRegion(
  geohash: string,
  radiusKm: number,
): MapViewProps["region"] {
  const center = getCellCenter(geohash);
  const latitudeDelta = (2 * radiusKm) / KM_PER_LATITUDE_DEGREE;
  const longitudeDelta =
    latitudeDelta / Math.cos((center.latitude * Math.PI) / 180);
  return {
    ...center,
    latitudeDelta,
    longitudeDelta: Math.min(longitudeDelta, 180),
  };
}
