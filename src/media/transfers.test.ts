import { ApiError } from "../api/ApiError";
import { endSession } from "../auth/session";
import { getSession } from "../auth/sessionStore";
import { createTestServices } from "../testing/createTestServices";
import { fakeServer } from "../testing/fakeServer";
import { startTestSession } from "../testing/startTestSession";
import { cancelDownload, downloadFile } from "./downloads/downloads";
import { getFileStatus } from "./downloads/fileStatusStore";
import { createAttachmentUploader, createOutboxMedia } from "./outboxUploads";
import { startMedia } from "./startMedia";
import { uploadMedia } from "./uploadMedia";

const SOURCE = { type: "content", key: "key", fileName: "image.jpg" };
const FILE = { kind: "file", uri: "file:///picked", fileName: "見積書.pdf" };

let services;
let files;
let stopMedia;

beforeEach(async () => {
  services = createTestServices();
  files = services.files;
  await startTestSession(services);
  stopMedia = startMedia(services);
  fakeServer.onRequest("get", "/media/{key}", "content");
  fakeServer.onRequest("post", "/media", { mediaKey: "key" });
});

afterEach(() => stopMedia());

test("concurrent downloads of one file make one authorized request", async () => {
  await Promise.all([downloadFile(files, SOURCE), downloadFile(files, SOURCE)]);

  expect(fakeServer.getRequests("get", "/media/{key}")).toMatchObject([
    { token: getSession().token },
  ]);
});

test("a canceled download stores nothing", async () => {
  fakeServer.onRequest("get", "/media/{key}", () => cancelDownload(SOURCE));

  await downloadFile(files, SOURCE);

  expect(getFileStatus("key").name).toBe("canceled");
  expect(await files.cache.findFile("key")).toBeNull();
});

test("an error response is not cached as the file", async () => {
  fakeServer.onRequest(
    "get",
    "/media/{key}",
    new ApiError("not_found", "deleted", { status: 404 }),
  );

  await expect(downloadFile(files, SOURCE)).rejects.toMatchObject({
    status: 404,
  });

  expect(await files.cache.findFile("key")).toBeNull();
});

test("a download that failed offline is due again after reconnecting", async () => {
  fakeServer.connectClient();
  fakeServer.setReachable(false);
  await expect(downloadFile(files, SOURCE)).rejects.toMatchObject({
    code: "offline",
  });

  fakeServer.setReachable(true);

  expect(getFileStatus("key").name).toBe("absent");
});

test("an uploaded file is cached under its media key", async () => {
  await uploadMedia(files, FILE);

  expect(await files.cache.findFile("key")).not.toBeNull();
});

test("an attachment whose file is missing is rejected instead of retried", async () => {
  const attachment = await createOutboxMedia(files, FILE);
  await files.outbox.deleteAllFiles();

  await expect(
    createAttachmentUploader(files).upload(attachment, {}),
  ).rejects.toMatchObject({ code: "invalid_media" });
});

test("signing out deletes downloads and unsent attachments", async () => {
  await downloadFile(files, SOURCE);
  await createOutboxMedia(files, FILE);

  await endSession(services);
  stopMedia();

  expect([
    await files.cache.getSizeBytes(),
    await files.outbox.getSizeBytes(),
  ]).toEqual([0, 0]);
});

test("stopping the app keeps unsent attachments", async () => {
  const { fileId } = await createOutboxMedia(files, FILE);

  stopMedia();

  expect(await files.outbox.findFile(fileId)).not.toBeNull();
});
