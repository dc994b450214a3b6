import type { Permissions } from "../../src/services/Permissions";
import { openDevMenu } from "../menu/devMenuStore";

/** Everything counts as granted, because the browser prompts by itself on first use. */
export const browserPermissions: Permissions = {
  get: async () => "granted",
  request: async () => "granted",
  openSettings: async () => openDevMenu(),
};
