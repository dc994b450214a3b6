import type { ServerMessage } from "./types";

type MessageListener = (messages: ServerMessage[]) => void;

const listeners = new Set<MessageListener>();

/** Calls `listener` with new and changed messages once they are committed. */
export function subscribeToMessages(listener: MessageListener): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function publishMessages(messages: ServerMessage[]): void {
  listeners.forEach((listener) => listener(messages));
}
