import type { QuickActions } from "../../src/services/QuickActions";

/** A browser tab has no app icon. */
export const browserQuickActions: QuickActions = {
  setActions: async () => undefined,
  subscribe: () => () => undefined,
};
