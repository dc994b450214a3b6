import type { AddressBook } from "./AddressBook";
import type { AppLifecycle } from "./AppLifecycle";
import type { BackgroundCall } from "./BackgroundCall";
import type { Billing } from "./Billing";
import type { CallAudio } from "./CallAudio";
import type { DatabaseStorage } from "./DatabaseStorage";
import type { Files } from "./Files";
import type { Geolocation } from "./Geolocation";
import type { MapView } from "./MapView";
import type { MediaPicker } from "./MediaPicker";
import type { Network } from "./Network";
import type { Permissions } from "./Permissions";
import type { PushGateway } from "./PushGateway";
import type { QrScanner } from "./QrScanner";
import type { QuickActions } from "./QuickActions";
import type { TokenStorage } from "./TokenStorage";
import type { VoiceAudio } from "./VoiceAudio";
import type { WebRtc } from "./WebRtc";

/** The platform capabilities that an entry point provides to the app. */
export interface Services {
  serverUrl: string;
  tokenStorage: TokenStorage;
  databaseStorage: DatabaseStorage;
  permissions: Permissions;
  network: Network;
  appLifecycle: AppLifecycle;
  files: Files;
  mediaPicker: MediaPicker;
  webRtc: WebRtc;
  callAudio: CallAudio;
  voiceAudio: VoiceAudio;
  backgroundCall: BackgroundCall;
  billing: Billing;
  pushGateway: PushGateway;
  quickActions: QuickActions;
  addressBook: AddressBook;
  geolocation: Geolocation;
  /** Null when this build cannot show a map. */
  MapView: MapView | null;
  QrScanner: QrScanner;
}
