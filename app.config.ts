import { globSync, readFileSync } from "node:fs";
import path from "node:path";

import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.linnet.messenger";
const ACCENT_COLOR = "#968ff8";

// Only links to an https server can open the app directly.
const serverUrl = URL.parse(process.env.EXPO_PUBLIC_SERVER_URL ?? "");
const linkHosts = serverUrl?.protocol === "https:" ? [serverUrl.hostname] : [];

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const quickActionIcons = Object.fromEntries(
  ["new_chat", "keypad", "send_sms", "my_qr_code"].map((id) => [
    id,
    {
      foregroundImage: `./assets/quick-actions/${id}.png`,
      backgroundColor: ACCENT_COLOR,
    },
  ]),
);

const LOCALES_DIRECTORY = path.join(__dirname, "src/i18n/locales");
const PROMPTS_NAMESPACE = "permissionPrompts";
const PROMPT_KEYS = {
  NSCameraUsageDescription: "camera",
  NSContactsUsageDescription: "contacts",
  NSLocationWhenInUseUsageDescription: "location",
  NSMicrophoneUsageDescription: "microphone",
  NSPhotoLibraryUsageDescription: "photos",
};

/** The text of iOS permission prompts. Android writes its own. */
function readUsageDescriptions(language: string) {
  const filePath = path.join(
    LOCALES_DIRECTORY,
    language,
    `${PROMPTS_NAMESPACE}.json`,
  );
  const prompts = JSON.parse(readFileSync(filePath, "utf8"));
  return Object.fromEntries(
    Object.entries(PROMPT_KEYS).map(([plistKey, key]) => [
      plistKey,
      prompts[key],
    ]),
  );
}

const locales = Object.fromEntries(
  globSync("*", { cwd: LOCALES_DIRECTORY }).map((language) => [
    language,
    { ios: readUsageDescriptions(language) },
  ]),
);

const config: ExpoConfig = {
  name: "Linnet",
  slug: "linnet",
  scheme: "linnet",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Several plugins need these descriptions, and each keeps the one that is set here.
      ...readUsageDescriptions("en"),
      // Keeps a call's audio running in the background.
      UIBackgroundModes: ["audio"],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: { scheme: "https", host, pathPrefix: "/c/" },
    })),
    adaptiveIcon: {
      backgroundColor: ACCENT_COLOR,
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
    },
    // Plugins add these, but the app does not use them.
    blockedPermissions: [
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_CONTACTS",
    ],
  },
  extra: { hasGoogleMapsApiKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    "./plugins/withFirebase",
    "./plugins/withPictureInPicture",
    "@config-plugins/react-native-webrtc",
    "expo-asset",
    ["expo-audio", { enableBackgroundPlayback: false }],
    "expo-camera",
    "expo-contacts",
    "expo-dev-client",
    "expo-font",
    "expo-image-picker",
    "expo-localization",
    [
      "expo-location",
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: ACCENT_COLOR },
    ],
    ["expo-quick-actions", { androidIcons: quickActionIcons }],
    "expo-router",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 104,
        backgroundColor: "#f1f2f7",
        dark: { backgroundColor: "#111318" },
      },
    ],
    "expo-sqlite",
    ["react-native-maps", { androidGoogleMapsApiKey }],
  ],
};

export default config;
