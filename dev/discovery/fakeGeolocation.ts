import type { Geolocation } from "../../src/services/Geolocation";
import { useDevSettingsStore } from "../devSettingsStore";

// The demo users are in London.
const LONDON = { latitude: 51.5, longitude: -0.12 };
const SUVA = { latitude: -18.14, longitude: 178.44 };

export const fakeGeolocation: Geolocation = {
  isEnabled: async () => useDevSettingsStore.getState().location !== "off",
  getCoordinates: async () =>
    useDevSettingsStore.getState().location === "suva" ? SUVA : LONDON,
};
