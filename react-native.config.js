const firebaseFiles = require("./plugins/firebaseFiles");

const UNLINKED = { platforms: { android: null, ios: null } };

// Firebase's native modules fail to build or start without its configuration files.
module.exports = {
  dependencies: firebaseFiles
    ? {}
    : {
        "@react-native-firebase/app": UNLINKED,
        "@react-native-firebase/crashlytics": UNLINKED,
      },
};
