import { router } from "expo-router";
import { useEffect } from "react";

import { openKeypad } from "../dialer/openKeypad";
import { i18n } from "../i18n/i18n";
import type { Services } from "../services/Services";
import { useServices } from "../services/useServices";

const QUICK_ACTIONS = [
  {
    id: "new_chat",
    symbolName: "square.and.pencil",
    openScreen: () => router.navigate("/conversations/new"),
  },
  {
    id: "keypad",
    symbolName: "circle.grid.3x3",
    openScreen: () => openKeypad(),
  },
  {
    id: "send_sms",
    symbolName: "text.bubble",
    openScreen: () => router.navigate("/sms/new"),
  },
  {
    id: "my_qr_code",
    symbolName: "qrcode",
    openScreen: () => router.navigate("/my-qr-code"),
  },
] as const;

/** The session task that offers the quick actions, in the current language. */
export function startQuickActions({ quickActions }: Services): () => void {
  function publishActions() {
    void quickActions.setActions(
      QUICK_ACTIONS.map(({ id, symbolName }) => ({
        id,
        symbolName,
        title: i18n.t(`quickActions.${id}`, { ns: "shell" }),
      })),
    );
  }

  publishActions();
  i18n.on("languageChanged", publishActions);
  return () => {
    i18n.off("languageChanged", publishActions);
    void quickActions.setActions([]);
  };
}

export function useQuickActionRouting(): void {
  const { quickActions } = useServices();
  useEffect(
    () =>
      quickActions.subscribe((actionId) =>
        QUICK_ACTIONS.find(({ id }) => id === actionId)?.openScreen(),
      ),
    [quickActions],
  );
}
