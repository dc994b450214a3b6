import { createAppLifecycle } from "../../src/services/native/createAppLifecycle";
import { sqliteDatabaseStorage } from "../../src/services/native/sqliteDatabaseStorage";
import type { Services } from "../../src/services/Services";
import { fakeBilling } from "../billing/fakeBilling";
import { browserBackgroundCall } from "../calls/browserBackgroundCall";
import { browserWebRtc } from "../calls/browserWebRtc";
import { createBrowserCallAudio } from "../calls/createBrowserCallAudio";
import { fakeGeolocation } from "../discovery/fakeGeolocation";
import { FakeMapView } from "../discovery/FakeMapView";
import { FakeQrScanner } from "../discovery/FakeQrScanner";
import { getDevServerUrl } from "../getDevServerUrl";
import { browserFiles } from "../media/browserFiles";
import { browserMediaPicker } from "../media/browserMediaPicker";
import { createFakePushGateway } from "../notifications/createFakePushGateway";
import { browserNetwork } from "./browserNetwork";
import { browserPermissions } from "./browserPermissions";
import { browserQuickActions } from "./browserQuickActions";
import { browserTokenStorage } from "./browserTokenStorage";
import { fakeAddressBook } from "./fakeAddressBook";
import { expoVoiceAudio } from "../../src/services/native/expoVoiceAudio";

export function createBrowserServices(): Services {
  return {
    serverUrl: getDevServerUrl(location.href),
    tokenStorage: browserTokenStorage,
    databaseStorage: sqliteDatabaseStorage,
    permissions: browserPermissions,
    network: browserNetwork,
    voiceAudio: expoVoiceAudio,
    appLifecycle: createAppLifecycle(),
    files: browserFiles,
    mediaPicker: browserMediaPicker,
    webRtc: browserWebRtc,
    callAudio: createBrowserCallAudio(),
    backgroundCall: browserBackgroundCall,
    billing: fakeBilling,
    pushGateway: createFakePushGateway(),
    quickActions: browserQuickActions,
    addressBook: fakeAddressBook,
    geolocation: fakeGeolocation,
    MapView: FakeMapView,
    QrScanner: FakeQrScanner,
  };
}
