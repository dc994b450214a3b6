import { renderHook } from "@testing-library/react-native";

import { ApiError } from "../../api/ApiError";
import { getSyncContext } from "../../sync/syncContext";
import { startTestSync } from "../../testing/chatFixtures";
import { FakeConversation } from "../../testing/FakeConversation";
import { fakeServer } from "../../testing/fakeServer";
import {
  advanceTime,
  renderConversation,
  runAndFlush,
} from "../../testing/renderChatHooks";
import { discardMessage, retryMessage, sendMessage } from "./actions";
import { useUploadProgress } from "./attachments";

jest.useFakeTimers();

const attachment = {
  fileId: "photo",
  mimeType: "image/jpeg",
  fileName: "photo.jpg",
  sizeBytes: 1_000,
};

async function sendPhoto(upload, otherConversations = []) {
  const conversation = new FakeConversation();
  await startTestSync([conversation, ...otherConversations]);
  const release = jest.fn(async () => undefined);
  getSyncContext().attachmentUploader = { upload, release };
  const result = await renderConversation(conversation.id);
  await runAndFlush(() =>
    sendMessage(conversation.id, { kind: "image" }, { attachment }),
  );
  return {
    conversation,
    result,
    release,
    messageId: result.current.messages[0].id,
  };
}

function uploadUntilAborted(_attachment, { signal, onProgress }) {
  onProgress(0.4);
  return new Promise((_resolve, reject) =>
    signal.addEventListener("abort", () =>
      reject(new ApiError("canceled", "Aborted")),
    ),
  );
}

test("a message is sent with its uploaded key, and its file is released", async () => {
  const { conversation, release } = await sendPhoto(async () => "key");

  expect(conversation.messages).toMatchObject([{ mediaKey: "key" }]);
  expect(release).toHaveBeenCalledWith(attachment);
});

test("a slow upload reports progress and delays no other conversation", async () => {
  const otherConversation = new FakeConversation();
  const { messageId } = await sendPhoto(uploadUntilAborted, [
    otherConversation,
  ]);

  await runAndFlush(() =>
    sendMessage(otherConversation.id, { kind: "text", body: "hi" }),
  );

  const { result } = await renderHook(() => useUploadProgress(messageId));
  expect(result.current).toBe(0.4);
  expect(otherConversation.messages).toHaveLength(1);
});

test("canceling an upload releases its file and sends the next message", async () => {
  const { conversation, result, release, messageId } =
    await sendPhoto(uploadUntilAborted);
  await runAndFlush(() =>
    sendMessage(conversation.id, { kind: "text", body: "hi" }),
  );

  await runAndFlush(() => discardMessage(messageId));

  expect(result.current.messages).toMatchObject([
    { body: "hi", status: "sent" },
  ]);
  expect(release).toHaveBeenCalledWith(attachment);
});

test("a failed upload fails the message until it is retried", async () => {
  const upload = jest
    .fn(async () => "key")
    .mockRejectedValueOnce(new ApiError("internal_error", "Failed"));
  const { result, messageId } = await sendPhoto(upload);
  expect(result.current.statuses).toEqual(["failed"]);

  await runAndFlush(() => retryMessage(messageId));

  expect(result.current.statuses).toEqual(["sent"]);
});

test("an upload that loses the connection is repeated without a tap", async () => {
  const upload = jest
    .fn(async () => "key")
    .mockRejectedValueOnce(new ApiError("offline", "No response"));
  const { result } = await sendPhoto(upload);

  await advanceTime(1_000);

  expect(result.current.statuses).toEqual(["sent"]);
});

test("a resend does not upload again", async () => {
  const upload = jest.fn(async () => {
    fakeServer.setReachable(false);
    return "key";
  });
  const { result } = await sendPhoto(upload);

  await runAndFlush(() => fakeServer.setReachable(true));

  expect(result.current.statuses).toEqual(["sent"]);
  expect(upload).toHaveBeenCalledTimes(1);
});
