import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore } from "zustand";

import { refreshMembers } from "../../conversations/data/actions";
import { getRecord } from "../../conversations/data/conversationStore";
import {
  applyLatestProfiles,
  subscribeToProfiles,
} from "../../conversations/data/profiles";
import type { Transaction } from "../../database/Database";
import { combineCleanups } from "../../services/combineCleanups";
import {
  fetchHistoryFrom,
  fetchOlderPage,
  getUnreadStartSequence,
  isBelowStoredRange,
  MESSAGE_PAGE_SIZE,
} from "../../sync/history";
import type { LoadState } from "../../sync/LoadState";
import { logUnexpectedError } from "../../sync/logUnexpectedError";
import { getSyncContext, type SyncContext } from "../../sync/syncContext";
import { subscribeToMessages } from "./messageEvents";
import {
  LATEST_SEQUENCE,
  selectNewerPage,
  selectOlderPage,
} from "./messagePages";
import { selectMessage, selectUnreadSummary } from "./messageTable";
import type { ServerMessage } from "./types";

interface MessageWindowState {
  /** Every stored message from `minSequence` to `maxSequence`, oldest first. */
  messages: ServerMessage[];
  /** 0 when the database has nothing older. */
  minSequence: number;
  /** `LATEST_SEQUENCE` when the database has nothing newer. */
  maxSequence: number;
  firstUnreadSequence: number | null;
  windowKey: number;
  startsAtUnread: boolean;
  isInitialJumpPending: boolean;
  loadState: LoadState;
  olderLoadState: LoadState;
}

/** A contiguous part of a conversation's stored messages, held in memory for one screen. */
export class MessageWindow {
  readonly store = createStore<MessageWindowState>(() => ({
    messages: [],
    minSequence: LATEST_SEQUENCE,
    maxSequence: LATEST_SEQUENCE,
    firstUnreadSequence: null,
    windowKey: 0,
    startsAtUnread: false,
    isInitialJumpPending: false,
    loadState: "loading",
    olderLoadState: "ready",
  }));

  constructor(
    private readonly conversationId: string,
    private readonly initialSequence?: number,
  ) {}

  /** Loads the first messages, and follows the database until the returned function is called. */
  open(): () => void {
    refreshMembers(this.conversationId);
    this.loadInitialMessages();
    return combineCleanups([
      subscribeToMessages((messages) => this.applyChanges(messages)),
      subscribeToProfiles(() => this.refreshProfiles()),
    ]);
  }

  readonly loadOlderPage = (): void => {
    const { loadState, olderLoadState } = this.store.getState();
    if (loadState === "error") {
      this.loadInitialMessages();
    } else if (loadState === "ready" && olderLoadState !== "loading") {
      this.store.setState({ olderLoadState: "loading" });
      this.extendDownward(getSyncContext()).then(
        () => this.store.setState({ olderLoadState: "ready" }),
        (error: unknown) => {
          logUnexpectedError(error);
          this.store.setState({ olderLoadState: "error" });
        },
      );
    }
  };

  readonly loadNewerPage = (): void => {
    this.extendUpward(getSyncContext()).catch(logUnexpectedError);
  };

  readonly cancelInitialJump = (): void => {
    if (this.store.getState().isInitialJumpPending) {
      this.store.setState({ isInitialJumpPending: false });
    }
  };

  readonly jumpToMessage = async (sequence: number): Promise<boolean> => {
    this.cancelInitialJump();
    const { messages } = this.store.getState();
    if (messages.some((message) => message.sequence === sequence)) {
      return true;
    }
    const context = getSyncContext();
    await fetchHistoryFrom(context, this.conversationId, sequence);
    return context.database.runTransaction(async (transaction) => {
      const message = await selectMessage(
        transaction,
        this.conversationId,
        sequence,
      );
      if (message) {
        await this.centerOnSequence(transaction, sequence);
      }
      return message !== undefined;
    });
  };

  readonly jumpToLatest = async (): Promise<void> => {
    this.cancelInitialJump();
    if (!this.includesSequence(LATEST_SEQUENCE)) {
      await getSyncContext().database.runTransaction((transaction) =>
        this.centerOnSequence(transaction, LATEST_SEQUENCE),
      );
    }
  };

  private loadInitialMessages(): void {
    this.store.setState({ loadState: "loading" });
    this.readInitialMessages(getSyncContext()).catch((error: unknown) => {
      logUnexpectedError(error);
      this.store.setState({ loadState: "error" });
    });
  }

  private async readInitialMessages(context: SyncContext): Promise<void> {
    const { conversationId, initialSequence } = this;
    const lastReadSequence = getRecord(conversationId)?.lastReadSequence ?? 0;
    const startSequence =
      initialSequence ?? getUnreadStartSequence(conversationId);

    if (isBelowStoredRange(conversationId, startSequence)) {
      await context.database.runTransaction((transaction) =>
        this.centerOnSequence(transaction, LATEST_SEQUENCE, {
          isInitialJumpPending: true,
        }),
      );
      // After a failure, the window opens at the first stored unread message.
      await fetchHistoryFrom(context, conversationId, startSequence).catch(
        logUnexpectedError,
      );
      if (!this.store.getState().isInitialJumpPending) {
        return;
      }
    }

    await context.database.runTransaction(async (transaction) => {
      const { firstSequence } = await selectUnreadSummary(transaction, {
        conversationId,
        minSequence: lastReadSequence + 1,
      });
      await this.centerOnSequence(
        transaction,
        initialSequence ?? firstSequence ?? LATEST_SEQUENCE,
        { firstUnreadSequence: firstSequence, startsAtUnread: true },
      );
    });
    if (this.store.getState().messages.length < MESSAGE_PAGE_SIZE) {
      this.loadOlderPage();
    }
  }

  /** Replaces the window, and applies `state` in the same update. */
  private async centerOnSequence(
    transaction: Transaction,
    sequence: number,
    state: Partial<MessageWindowState> = {},
  ): Promise<void> {
    const olderPage = await selectOlderPage(
      transaction,
      this.conversationId,
      sequence - 1,
    );
    const newerPage = await selectNewerPage(
      transaction,
      this.conversationId,
      sequence,
    );
    transaction.runAfterCommit(() =>
      this.store.setState(({ windowKey }) => ({
        messages: mergeMessages(
          [],
          [...olderPage.messages, ...newerPage.messages],
        ),
        minSequence: olderPage.minSequence,
        maxSequence: newerPage.maxSequence,
        windowKey: windowKey + 1,
        startsAtUnread: false,
        isInitialJumpPending: false,
        loadState: "ready",
        ...state,
      })),
    );
  }

  private async extendDownward(context: SyncContext): Promise<void> {
    const storedCount = await context.database.runTransaction(
      async (transaction) => {
        const { minSequence } = this.store.getState();
        const page = await selectOlderPage(
          transaction,
          this.conversationId,
          minSequence - 1,
        );
        transaction.runAfterCommit(() => this.addPage(page));
        return page.messages.length;
      },
    );
    if (storedCount < MESSAGE_PAGE_SIZE) {
      await fetchOlderPage(context, this.conversationId);
    }
  }

  private extendUpward({ database }: SyncContext): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const { maxSequence } = this.store.getState();
      if (maxSequence < LATEST_SEQUENCE) {
        const page = await selectNewerPage(
          transaction,
          this.conversationId,
          maxSequence + 1,
        );
        transaction.runAfterCommit(() => this.addPage(page));
      }
    });
  }

  private applyChanges(changedMessages: ServerMessage[]): void {
    const messages = changedMessages.filter(
      ({ conversationId, sequence }) =>
        conversationId === this.conversationId &&
        this.includesSequence(sequence),
    );
    if (messages.length > 0) {
      this.addPage({ messages });
    }
  }

  private refreshProfiles(): void {
    const { messages } = this.store.getState();
    const latestMessages = replaceEqualDeep(
      messages,
      messages.map(applyLatestProfiles),
    );
    if (latestMessages !== messages) {
      this.store.setState({ messages: latestMessages });
    }
  }

  private addPage(
    page: Partial<MessageWindowState> & { messages: ServerMessage[] },
  ): void {
    this.store.setState(({ messages }) => ({
      ...page,
      messages: mergeMessages(messages, page.messages),
    }));
  }

  private includesSequence(sequence: number): boolean {
    const { minSequence, maxSequence } = this.store.getState();
    return sequence >= minSequence && sequence <= maxSequence;
  }
}

function mergeMessages(
  messages: ServerMessage[],
  changedMessages: ServerMessage[],
): ServerMessage[] {
  const changedIds = new Set(changedMessages.map((message) => message.id));
  const visibleChanges = changedMessages
    .filter((message) => !message.deletedForMe)
    .map(applyLatestProfiles);
  return messages
    .filter((message) => !changedIds.has(message.id))
    .concat(visibleChanges)
    .sort((first, second) => first.sequence - second.sequence);
}
