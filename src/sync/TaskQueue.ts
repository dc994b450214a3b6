import { Semaphore } from "async-mutex";

import { logUnexpectedError } from "./logUnexpectedError";

const DEFAULT_CONCURRENCY = 6;
const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

interface TaskState {
  isRunning: boolean;
  isScheduled: boolean;
  failureCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

/** Runs an idempotent task one at a time per key, and retries a failure with jittered backoff. */
export class TaskQueue<Key = void> {
  private readonly states = new Map<Key, TaskState>();
  private readonly semaphore: Semaphore;

  constructor(
    private readonly runTask: (key: Key) => Promise<void>,
    private readonly signal: AbortSignal,
    concurrency = DEFAULT_CONCURRENCY,
  ) {
    this.semaphore = new Semaphore(concurrency);
    signal.addEventListener("abort", () =>
      this.states.forEach((state) => clearTimeout(state.retryTimer)),
    );
  }

  /** Runs the task now, skipping any backoff. Any number of calls during a run cause one more run. */
  schedule(key: Key): void {
    const state = this.states.get(key) ?? {
      isRunning: false,
      isScheduled: false,
      failureCount: 0,
    };
    this.states.set(key, state);
    state.isScheduled = true;
    if (!state.isRunning) {
      clearTimeout(state.retryTimer);
      void this.processTask(key, state);
    }
  }

  /** Skips the backoff of every task that has failed. */
  retryFailedTasks(): void {
    this.states.forEach((state, key) => {
      if (state.failureCount > 0) {
        this.schedule(key);
      }
    });
  }

  private async processTask(key: Key, state: TaskState): Promise<void> {
    state.isRunning = true;
    await this.semaphore.runExclusive(() => this.attemptTask(key, state));
    state.isRunning = false;

    if (this.signal.aborted) {
      return;
    }
    if (state.isScheduled) {
      this.schedule(key);
    } else if (state.failureCount > 0) {
      state.retryTimer = setTimeout(
        () => this.schedule(key),
        getRetryDelayMs(state.failureCount),
      );
    } else {
      this.states.delete(key);
    }
  }

  private async attemptTask(key: Key, state: TaskState): Promise<void> {
    state.isScheduled = false;
    if (this.signal.aborted) {
      return;
    }
    try {
      await this.runTask(key);
      state.failureCount = 0;
    } catch (error) {
      logUnexpectedError(error);
      state.failureCount += 1;
    }
  }
}

function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return (maxDelayMs * (1 + Math.random())) / 2;
}
