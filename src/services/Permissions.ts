export type PermissionName =
  "microphone" | "camera" | "contacts" | "location" | "notifications";

export type PermissionStatus = "undetermined" | "granted" | "denied";

export interface Permissions {
  get(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  request(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
