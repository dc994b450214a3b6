import { subscribeToEvent } from "../api/socket";
import { fetchPresence, setPresence } from "../conversations/data/presence";
import { addTypingUser, removeTypingUser } from "../conversations/data/typing";
import { applyAccountRevision } from "./accountRevision";
import { applyMessage } from "./changes";
import { logUnexpectedError } from "./logUnexpectedError";
import { applyReceipt } from "./receipts";
import type { SyncContext } from "./syncContext";

/** An event that fails to apply is equivalent to a lost one: the next `GET /sync` repairs it. */
export function subscribeToServerEvents(context: SyncContext): (() => void)[] {
  return [
    subscribeToEvent("message:new", (message) => {
      removeTypingUser(message.conversationId, message.senderId);
      applyMessage(context, message).catch(logUnexpectedError);
    }),
    subscribeToEvent("message:updated", (message) => {
      applyMessage(context, message).catch(logUnexpectedError);
    }),
    subscribeToEvent("message:status", (receipt) => {
      applyReceipt(context, receipt).catch(logUnexpectedError);
    }),
    subscribeToEvent("account:changed", ({ accountRevision }) => {
      applyAccountRevision(context, accountRevision).catch(logUnexpectedError);
      // A friendship that starts or ends causes no presence event.
      fetchPresence().catch(logUnexpectedError);
    }),
    subscribeToEvent("conversation:changed", ({ conversationId }) =>
      context.changesQueue.schedule(conversationId),
    ),
    subscribeToEvent("conversation:typing", ({ conversationId, user }) =>
      addTypingUser(conversationId, user),
    ),
    subscribeToEvent("presence:changed", ({ userId, isOnline }) =>
      setPresence(userId, isOnline),
    ),
  ];
}
