import { requestApi } from "../../api/client";
import { getRecord } from "../../conversations/data/conversationStore";
import { applyLatestProfiles } from "../../conversations/data/profiles";
import { updateConversation } from "../../sync/conversationUpdates";
import { logUnexpectedError } from "../../sync/logUnexpectedError";
import { getSyncContext } from "../../sync/syncContext";
import { abortUpload, type OutboxAttachment } from "./attachments";
import { selectMessage } from "./messageTable";
import { enqueueMessage } from "./outbox";
import { getOutboxEntry, removeOutboxEntries } from "./outboxStore";
import { deleteOutboxEntries } from "./outboxTable";
import { submitChange } from "./pendingChanges";
import { replaceReaction } from "./replaceReaction";
import { DEFAULT_MESSAGE_FIELDS } from "./toMessage";
import type { Message, MessageContent, ServerMessage } from "./types";

interface SendOptions {
  quotedMessage?: Message;
  attachment?: OutboxAttachment;
}

const TOMBSTONE_FIELDS: Record<"me" | "all", Partial<ServerMessage>> = {
  me: { deletedForMe: true },
  all: { ...DEFAULT_MESSAGE_FIELDS, deletedForAll: true },
};

/** The message is in `useMessages` when this returns. */
export function sendMessage(
  conversationId: string,
  content: MessageContent,
  { quotedMessage, attachment }: SendOptions = {},
): void {
  const context = getSyncContext();
  const quote = quotedMessage ? createQuote(quotedMessage) : null;
  enqueueMessage(context, {
    request: {
      replyTo: quote?.id ?? null,
      ...content,
      id: context.generateId(),
      conversationId,
    },
    expectedFields: { quote },
    attachment,
  });
}

/** A forwarded attachment reuses its media key, so nothing is uploaded again. */
export function forwardMessage(
  { kind, body, mediaKey, mediaSize, media }: Message,
  conversationIds: string[],
): void {
  const context = getSyncContext();
  for (const conversationId of conversationIds) {
    enqueueMessage(context, {
      request: {
        id: context.generateId(),
        conversationId,
        kind,
        body,
        mediaKey,
        isForwarded: true,
      },
      expectedFields: { mediaSize, media },
    });
  }
}

/** Keeps the id, so the server stores one copy even if an earlier attempt reached it. */
export function retryMessage(messageId: string): void {
  const entry = getOutboxEntry(messageId);
  if (entry?.status === "failed") {
    // The server removes an upload that no message references.
    const mediaKey = entry.attachment ? null : entry.request.mediaKey;
    enqueueMessage(getSyncContext(), {
      ...entry,
      request: { ...entry.request, mediaKey },
    });
  }
}

/** Removes an unsent message and cancels its upload. It reappears if the server already has it. */
export function discardMessage(messageId: string): void {
  const entry = getOutboxEntry(messageId);
  if (!entry) {
    return;
  }
  const { database, attachmentUploader } = getSyncContext();
  removeOutboxEntries([messageId]);
  abortUpload(messageId);
  database
    .runTransaction((transaction) =>
      deleteOutboxEntries(transaction, [messageId]),
    )
    .then(
      () => entry.attachment && attachmentUploader?.release(entry.attachment),
    )
    .catch(logUnexpectedError);
}

export function editMessage({ id }: Message, body: string): Promise<void> {
  const fields = { body, editedAt: new Date().toISOString() };
  return submitChange({ messageId: id, fields }, () =>
    requestApi("patch", "/messages/{message_id}", {
      path: { message_id: id },
      body: { body },
    }),
  );
}

/** A null `emoji` removes the user's reaction. */
export function setReaction(
  message: Message,
  emoji: string | null,
): Promise<void> {
  const path = { message_id: message.id };
  const reactions = replaceReaction(
    message.reactions,
    getSyncContext().user.id,
    emoji,
  );
  return submitChange({ messageId: message.id, fields: { reactions } }, () =>
    emoji === null
      ? requestApi("delete", "/messages/{message_id}/reaction", { path })
      : requestApi("put", "/messages/{message_id}/reaction", {
          path,
          body: { emoji },
        }),
  );
}

export function deleteMessage(
  { id, conversationId, sequence }: Message,
  scope: "me" | "all",
): Promise<void> {
  if (
    scope === "me" &&
    sequence !== null &&
    getRecord(conversationId)?.isReadOnly
  ) {
    return deleteStoredMessage(conversationId, sequence);
  }
  return submitChange({ messageId: id, fields: TOMBSTONE_FIELDS[scope] }, () =>
    requestApi("delete", "/messages/{message_id}", {
      path: { message_id: id },
      query: { scope },
    }),
  );
}

/** The server refuses a former member's requests, so the tombstone exists on this device only. */
async function deleteStoredMessage(
  conversationId: string,
  sequence: number,
): Promise<void> {
  const context = getSyncContext();
  const message = await context.database.runTransaction((transaction) =>
    selectMessage(transaction, conversationId, sequence),
  );
  if (message) {
    const tombstone = {
      ...message,
      ...DEFAULT_MESSAGE_FIELDS,
      revision: message.revision + 1,
      countsAsUnread: false,
      deletedForMe: true,
    };
    await updateConversation(context, conversationId, (record) => record, {
      history: [applyLatestProfiles(tombstone)],
    });
  }
}

function createQuote({
  id,
  sequence,
  sender,
  kind,
  body,
  deletedForAll,
}: Message): ServerMessage["quote"] {
  return sequence === null
    ? null
    : { id, sequence, sender, kind, body, deletedForAll };
}
