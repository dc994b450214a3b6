import type { AppLifecycle } from "./AppLifecycle";
import type { DatabaseStorage } from "./DatabaseStorage";
import type { Network } from "./Network";
import type { Permissions } from "./Permissions";
import type { TokenStorage } from "./TokenStorage";

/** The platform capabilities that an entry point provides to the app. */
export interface Services {
  serverUrl: string;
  tokenStorage: TokenStorage;
  databaseStorage: DatabaseStorage;
  permissions: Permissions;
  network: Network;
  appLifecycle: AppLifecycle;
}
