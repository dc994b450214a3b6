import { ApiError } from "../api/ApiError";
import { TaskQueue } from "./TaskQueue";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function createQueue(runTask) {
  return new TaskQueue<string>(runTask, new AbortController().signal);
}

function createSlowTask() {
  return jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
}

function createFailingTask() {
  return jest.fn().mockRejectedValue(new ApiError("offline", "No response"));
}

test("calls during a run cause one more run, after it", async () => {
  const runTask = createSlowTask();
  const queue = createQueue(runTask);
  queue.schedule("key");
  await jest.advanceTimersByTimeAsync(0);

  queue.schedule("key");
  queue.schedule("key");

  await jest.advanceTimersByTimeAsync(99);
  expect(runTask).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(runTask).toHaveBeenCalledTimes(2);
});

test("different keys run concurrently, six at a time", async () => {
  const runTask = createSlowTask();
  const queue = createQueue(runTask);

  [..."abcdefgh"].forEach((key) => queue.schedule(key));
  await jest.advanceTimersByTimeAsync(0);

  expect(runTask).toHaveBeenCalledTimes(6);
});

test.each([
  { random: 0, expectedSeconds: [0.5, 1, 2, 4, 8, 15, 15] },
  { random: 1, expectedSeconds: [1, 2, 4, 8, 16, 30, 30] },
])(
  "retry delays double up to a limit, with random=$random",
  async ({ random, expectedSeconds }) => {
    const randomSpy = jest.spyOn(Math, "random").mockReturnValue(random);
    createQueue(createFailingTask()).schedule("key");
    await jest.advanceTimersByTimeAsync(0);

    const delaysSeconds = [];
    while (delaysSeconds.length < expectedSeconds.length) {
      const startMs = Date.now();
      await jest.advanceTimersToNextTimerAsync();
      delaysSeconds.push((Date.now() - startMs) / 1_000);
    }

    randomSpy.mockRestore();
    expect(delaysSeconds).toEqual(expectedSeconds);
  },
);

test("aborting cancels retries", async () => {
  const runTask = createFailingTask();
  const abortController = new AbortController();
  new TaskQueue(runTask, abortController.signal).schedule();
  await jest.advanceTimersByTimeAsync(0);

  abortController.abort();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runTask).toHaveBeenCalledTimes(1);
});
