import { selectMessagesOfKinds } from "../../messages/data/messageTable";
import { useOutboxStore } from "../../messages/data/outboxStore";
import { toUnsentMessage } from "../../messages/data/toMessage";
import type { Message } from "../../messages/data/types";
import { getSyncContext } from "../../sync/syncContext";
import { toMediaItems } from "../MediaItem";
import type { AutoDownload } from "../useMediaFile";
import { openMediaViewer } from "./mediaViewerStore";

const VISUAL_KINDS: Message["kind"][] = ["image", "animation", "video"];
const MAX_STORED_ITEM_COUNT = 400;

/** Opens the viewer on `message`, among the conversation's photos and videos on this device. */
export async function openMessageMedia(
  { id, conversationId, sequence }: Message,
  autoDownload: AutoDownload,
): Promise<void> {
  // Read first: a message that is acknowledged meanwhile is then in both lists rather than neither.
  const unsentMessages = useOutboxStore
    .getState()
    .entries.map(toUnsentMessage)
    .filter(
      (message) =>
        message.conversationId === conversationId &&
        VISUAL_KINDS.includes(message.kind),
    )
    .reverse();
  const storedMessages = await getSyncContext().database.runTransaction(
    (transaction) =>
      selectMessagesOfKinds(transaction, {
        conversationId,
        kinds: VISUAL_KINDS,
        centerSequence: sequence ?? Number.MAX_SAFE_INTEGER,
        limit: MAX_STORED_ITEM_COUNT,
      }),
  );
  const storedIds = new Set(storedMessages.map((message) => message.id));

  openMediaViewer({
    items: toMediaItems([
      ...unsentMessages.filter((message) => !storedIds.has(message.id)),
      ...storedMessages,
    ]),
    initialItemId: id,
    conversationId,
    autoDownload,
    isChronological: true,
  });
}
