import { subscribeToConnect } from "../../api/connectionStore";
import { queryClient } from "../../api/queryClient";
import { subscribeToEvent } from "../../api/socket";
import { combineCleanups } from "../../services/combineCleanups";
import {
  applyChannelChange,
  applyChannelDeletion,
  applyNewPost,
  applyPostDeletion,
  applyPostEdit,
} from "./channelCache";
import { channelKeys, postKeys } from "./queryKeys";
import { hasSubscriptions, sendSubscriptions } from "./subscriptions";

/** Subscribes before it refetches, so that no post falls between the two. */
async function restoreSubscriptions() {
  if (hasSubscriptions()) {
    await sendSubscriptions();
  }
  void queryClient.invalidateQueries({ queryKey: channelKeys.all });
  void queryClient.invalidateQueries({ queryKey: postKeys.all });
}

export function startChannelEvents(): () => void {
  return combineCleanups([
    subscribeToConnect(() => void restoreSubscriptions()),
    subscribeToEvent("channel:changed", applyChannelChange),
    subscribeToEvent("channel:deleted", applyChannelDeletion),
    subscribeToEvent("post:new", applyNewPost),
    subscribeToEvent("post:edited", applyPostEdit),
    subscribeToEvent("post:deleted", applyPostDeletion),
  ]);
}
