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

const config: ExpoConfig = {
  name: "Linnet",
  slug: "linnet",
  scheme: "linnet",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    // Several plugins need these descriptions, and each keeps the one that is set here.
    infoPlist: {
      NSCameraUsageDescription:
        "Linnet uses the camera for video calls, for photos and videos that you send, and to scan a friend’s QR code.",
      NSContactsUsageDescription:
        "Linnet uses your contacts to suggest people you know and to let you call or text them.",
      NSLocationWhenInUseUsageDescription:
        "Linnet uses your approximate location to show people nearby.",
      NSMicrophoneUsageDescription:
        "Linnet uses the microphone for calls and voice notes.",
      NSPhotoLibraryUsageDescription:
        "Linnet uses your photos when you choose one to send or to use as your picture.",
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
