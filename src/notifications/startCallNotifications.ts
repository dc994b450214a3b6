import { getParties } from "../calls/call";
import { selectIncomingCall, useCallStore } from "../calls/callStore";
import { formatPartyName } from "../calls/partyNames";
import { i18n } from "../i18n/i18n";
import { combineCleanups } from "../services/combineCleanups";
import type { Services } from "../services/Services";
import { presentNotification } from "./presentNotification";

const CALLS_PATH = "/calls";

/** Shows a notification while a call rings in the background, where its screen is not visible. */
export function startCallNotifications(services: Services): () => void {
  const { appLifecycle, pushGateway } = services;
  let notifiedCallId: string | undefined;

  function updateNotification() {
    const call = appLifecycle.isForeground()
      ? undefined
      : selectIncomingCall(useCallStore.getState());
    if (call?.id === notifiedCallId) {
      return;
    }
    notifiedCallId = call?.id;
    if (!call) {
      void pushGateway.dismissNotification(CALLS_PATH);
      return;
    }
    void presentNotification(services, {
      path: CALLS_PATH,
      category: "calls",
      title: getParties(call)
        .map(formatPartyName)
        .join(i18n.t("nameSeparator", { ns: "calls" })),
      body: i18n.t(`incoming.${call.kind}`, { ns: "calls" }),
    });
  }

  return combineCleanups([
    useCallStore.subscribe(updateNotification),
    appLifecycle.subscribe(updateNotification),
  ]);
}
