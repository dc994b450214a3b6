import * as Location from "expo-location";
import pTimeout from "p-timeout";

import type { Geolocation } from "../Geolocation";

const MAX_POSITION_AGE_MS = 5 * 60 * 1000;
const POSITION_TIMEOUT_MS = 20_000;

export const nativeGeolocation: Geolocation = {
  isEnabled: Location.hasServicesEnabledAsync,
  async getCoordinates() {
    const position =
      (await Location.getLastKnownPositionAsync({
        maxAge: MAX_POSITION_AGE_MS,
      })) ??
      (await pTimeout<Location.LocationObject>(
        Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.Low,
          mayShowUserSettingsDialog: false,
        }),
        { milliseconds: POSITION_TIMEOUT_MS },
      ));
    return position.coords;
  },
};
