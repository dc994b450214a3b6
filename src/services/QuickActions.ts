interface QuickAction {
  id: string;
  title: string;
  /** An SF Symbol for iOS. Android uses the icon that app.config.ts lists under `id`. */
  symbolName: string;
}

/** The shortcuts in the app icon's long-press menu. */
export interface QuickActions {
  setActions(actions: QuickAction[]): Promise<void>;
  /** Starts with the action that launched the app. Returns the unsubscribe function. */
  subscribe(listener: (actionId: string) => void): () => void;
}
