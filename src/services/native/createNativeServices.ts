import type { Services } from "../Services";
import { CameraQrScanner } from "./CameraQrScanner";
import { createAppLifecycle } from "./createAppLifecycle";
import { createNativeBackgroundCall } from "./createNativeBackgroundCall";
import { createNativeCallAudio } from "./createNativeCallAudio";
import { createNativeFiles } from "./createNativeFiles";
import { createNativeNetwork } from "./createNativeNetwork";
import { createNativePushGateway } from "./createNativePushGateway";
import { createNativeQuickActions } from "./createNativeQuickActions";
import { expoVoiceAudio } from "./expoVoiceAudio";
import { nativeAddressBook } from "./nativeAddressBook";
import { nativeBilling } from "./nativeBilling";
import { nativeGeolocation } from "./nativeGeolocation";
import { isMapAvailable, NativeMapView } from "./NativeMapView";
import { nativePermissions } from "./nativePermissions";
import { nativeWebRtc } from "./nativeWebRtc";
import { secureTokenStorage } from "./secureTokenStorage";
import { sqliteDatabaseStorage } from "./sqliteDatabaseStorage";
import { systemMediaPicker } from "./systemMediaPicker";

export function createNativeServices(
  serverUrl: string | undefined = process.env.EXPO_PUBLIC_SERVER_URL,
): Services {
  if (!serverUrl) {
    throw new Error(
      "EXPO_PUBLIC_SERVER_URL must be set when the app is bundled",
    );
  }
  return {
    serverUrl,
    tokenStorage: secureTokenStorage,
    databaseStorage: sqliteDatabaseStorage,
    permissions: nativePermissions,
    network: createNativeNetwork(),
    voiceAudio: expoVoiceAudio,
    appLifecycle: createAppLifecycle(),
    files: createNativeFiles(),
    mediaPicker: systemMediaPicker,
    webRtc: nativeWebRtc,
    callAudio: createNativeCallAudio(),
    backgroundCall: createNativeBackgroundCall(),
    billing: nativeBilling,
    pushGateway: createNativePushGateway(),
    quickActions: createNativeQuickActions(),
    addressBook: nativeAddressBook,
    geolocation: nativeGeolocation,
    MapView: isMapAvailable() ? NativeMapView : null,
    QrScanner: CameraQrScanner,
  };
}
