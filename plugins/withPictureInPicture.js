const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// Without these, entering picture-in-picture would recreate the activity.
const CONFIG_CHANGES = [
  "orientation",
  "screenLayout",
  "screenSize",
  "smallestScreenSize",
];

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withPictureInPicture(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(
      manifestConfig.modResults,
    );
    const configChanges = new Set([
      ...(attributes["android:configChanges"]?.split("|") ?? []),
      ...CONFIG_CHANGES,
    ]);
    attributes["android:configChanges"] = [...configChanges].join("|");
    attributes["android:supportsPictureInPicture"] = "true";
    return manifestConfig;
  });
};
