import { subscribeToConnect } from "../../api/connectionStore";
import { emitEvent } from "../../api/socket";
import { getSession } from "../../auth/sessionStore";
import { combineCleanups } from "../../services/combineCleanups";
import type { Geolocation } from "../../services/Geolocation";
import type { Services } from "../../services/Services";
import { encodeGeohash } from "./geohash";

export class LocationError extends Error {
  readonly reason: "servicesOff" | "noPosition";

  constructor(reason: LocationError["reason"]) {
    super(`The device has no location: reason=${reason}`);
    this.reason = reason;
  }
}

/** Sends the device's geohash cell, never its coordinates, and returns the geohash. */
export async function shareLocation(geolocation: Geolocation): Promise<string> {
  if (!(await geolocation.isEnabled())) {
    throw new LocationError("servicesOff");
  }
  const coordinates = await geolocation.getCoordinates().catch(() => {
    throw new LocationError("noPosition");
  });
  const geohash = encodeGeohash(coordinates);
  await emitEvent("presence:location", { geohash });
  return geohash;
}

/** The session task that keeps the location of a user who has opted in current. */
export function startLocationSharing({
  appLifecycle,
  geolocation,
  permissions,
}: Services): () => void {
  async function shareIfAllowed() {
    if (
      getSession().user.nearbyVisible &&
      appLifecycle.isForeground() &&
      (await permissions.get("location")) === "granted"
    ) {
      await shareLocation(geolocation);
    }
  }
  // The Nearby screen reports failures; here, the next connection or foreground retries.
  const refreshLocation = () => void shareIfAllowed().catch(() => undefined);

  return combineCleanups([
    subscribeToConnect(refreshLocation),
    appLifecycle.subscribe(refreshLocation),
  ]);
}
