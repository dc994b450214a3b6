import { createStore } from "zustand";

import { fetchOlderPage, MESSAGE_PAGE_SIZE } from "../../sync/history";
import type { LoadState } from "../../sync/LoadState";
import { logUnexpectedError } from "../../sync/logUnexpectedError";
import { getSyncContext, type SyncContext } from "../../sync/syncContext";
import { subscribeToMessages } from "./messageEvents";
import { selectMessages } from "./messageTable";
import type { ServerMessage } from "./types";

interface MessageWindowState {
  /** Oldest first. */
  messages: ServerMessage[];
  /** Whether the database has messages below the window. */
  hasOlderStored: boolean;
  loadState: LoadState;
  olderLoadState: LoadState;
}

/** The newest stored messages of a conversation, held in memory for one screen. */
export class MessageWindow {
  readonly store = createStore<MessageWindowState>(() => ({
    messages: [],
    hasOlderStored: true,
    loadState: "loading",
    olderLoadState: "ready",
  }));

  constructor(private readonly conversationId: string) {}

  /** Loads the latest page, and follows the database until the returned function is called. */
  open(): () => void {
    // The response also refreshes the members' profiles and receipts, which have no revision.
    getSyncContext().changesQueue.schedule(this.conversationId);
    this.store.setState(this.store.getInitialState());
    this.loadOlder();
    return subscribeToMessages((messages) => this.applyChanges(messages));
  }

  readonly loadOlder = (): void => {
    if (this.store.getState().olderLoadState === "loading") {
      return;
    }
    this.store.setState({ olderLoadState: "loading" });
    this.loadPage().then(
      () => this.store.setState({ olderLoadState: "ready" }),
      (error: unknown) => {
        logUnexpectedError(error);
        this.store.setState(({ loadState }) => ({
          loadState: loadState === "ready" ? "ready" : "error",
          olderLoadState: "error",
        }));
      },
    );
  };

  private async loadPage(): Promise<void> {
    const context = getSyncContext();
    const storedCount = await this.readStoredPage(context);
    if (storedCount < MESSAGE_PAGE_SIZE) {
      await fetchOlderPage(context, this.conversationId);
    }
  }

  private readStoredPage({ database }: SyncContext): Promise<number> {
    return database.runTransaction(async (transaction) => {
      // One extra row shows whether another page is stored.
      const rows = await selectMessages(transaction, {
        conversationId: this.conversationId,
        beforeSequence: this.store.getState().messages[0]?.sequence,
        limit: MESSAGE_PAGE_SIZE + 1,
      });
      const page = rows.slice(0, MESSAGE_PAGE_SIZE);
      transaction.runAfterCommit(() =>
        this.store.setState(({ messages }) => ({
          messages: mergeMessages(messages, page),
          hasOlderStored: rows.length > page.length,
          loadState: "ready",
        })),
      );
      return page.length;
    });
  }

  private applyChanges(changedMessages: ServerMessage[]): void {
    const { messages, hasOlderStored } = this.store.getState();
    const minSequence = hasOlderStored
      ? (messages[0]?.sequence ?? Infinity)
      : 0;
    const visibleChanges = changedMessages.filter(
      ({ conversationId, sequence }) =>
        conversationId === this.conversationId && sequence >= minSequence,
    );
    if (visibleChanges.length > 0) {
      this.store.setState({
        messages: mergeMessages(messages, visibleChanges),
      });
    }
  }
}

function mergeMessages(
  messages: ServerMessage[],
  changedMessages: ServerMessage[],
): ServerMessage[] {
  const changedIds = new Set(changedMessages.map((message) => message.id));
  return messages
    .filter((message) => !changedIds.has(message.id))
    .concat(changedMessages)
    .sort((first, second) => first.sequence - second.sequence);
}
