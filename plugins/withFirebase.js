const { withAppDelegate, withPlugins } = require("expo/config-plugins");

const firebaseFiles = require("./firebaseFiles");

const CONFIGURE_CALL = "FirebaseApp.configure()";
const INSERTION_ANCHOR = "let delegate = ReactNativeDelegate()";

/** Firebase's own plugin finds no insertion point for this call in a scene-based app delegate, and only warns. */
function withConfigureCall(config) {
  return withAppDelegate(config, (delegateConfig) => {
    const { modResults } = delegateConfig;
    if (modResults.contents.includes(CONFIGURE_CALL)) {
      return delegateConfig;
    }
    if (!modResults.contents.includes(INSERTION_ANCHOR)) {
      throw new Error(
        `AppDelegate.swift lacks INSERTION_ANCHOR="${INSERTION_ANCHOR}"`,
      );
    }
    modResults.contents = modResults.contents.replace(
      INSERTION_ANCHOR,
      `${CONFIGURE_CALL}\n    ${INSERTION_ANCHOR}`,
    );
    return delegateConfig;
  });
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withFirebase(config) {
  if (!firebaseFiles) {
    return config;
  }
  const firebaseConfig = {
    ...config,
    android: { ...config.android, googleServicesFile: firebaseFiles.android },
    ios: { ...config.ios, googleServicesFile: firebaseFiles.ios },
    extra: { ...config.extra, hasFirebase: true },
  };
  return withPlugins(firebaseConfig, [
    ["@react-native-firebase/app", { ios: { disableSPM: true } }],
    "@react-native-firebase/crashlytics",
    [
      "expo-build-properties",
      {
        ios: {
          useFrameworks: "static",
          forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"],
        },
      },
    ],
    withConfigureCall,
  ]);
};
