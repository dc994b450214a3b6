import { useEffect } from "react";

import { emitEvent } from "../../api/socket";

const MAX_SUBSCRIPTION_COUNT = 1000;

/** The channel ids of each mounted screen, newest screen first. */
let subscriptions: string[][] = [];

export async function sendSubscriptions(): Promise<void> {
  const channelIds = [...new Set(subscriptions.flat())].slice(
    0,
    MAX_SUBSCRIPTION_COUNT,
  );
  // After a failure the lists still refresh on focus, and the next connection subscribes again.
  await emitEvent("channel:subscribe", { channelIds }).catch(() => undefined);
}

export function hasSubscriptions(): boolean {
  return subscriptions.length > 0;
}

/** Receives the events of `channelIds` while the calling component is mounted. */
export function useChannelSubscription(channelIds: string[]): void {
  // A string, so that a reordered or rebuilt array does not subscribe again.
  const serializedIds = [...channelIds].sort().join();

  useEffect(() => {
    if (serializedIds === "") {
      return;
    }
    const subscription = serializedIds.split(",");
    subscriptions = [subscription, ...subscriptions];
    void sendSubscriptions();
    return () => {
      subscriptions = subscriptions.filter((other) => other !== subscription);
      void sendSubscriptions();
    };
  }, [serializedIds]);
}
