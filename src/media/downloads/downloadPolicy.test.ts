import { isAutoDownloadAllowed } from "./downloadPolicy";

const MEGABYTE = 1024 * 1024;
const policies = {
  wifi: { photos: true, video: true, audio: false, files: true, maxMb: 50 },
  cellular: { photos: true, video: false, audio: true, files: true, maxMb: 5 },
  roaming: { photos: true, video: false, audio: true, files: false, maxMb: 1 },
};

test.each([
  ["an enabled type", "video", MEGABYTE, "wifi", true],
  ["a disabled type", "video", 1, "cellular", false],
  ["exactly the size limit", "image", 5 * MEGABYTE, "cellular", true],
  [
    "one byte over the size limit",
    "image",
    5 * MEGABYTE + 1,
    "cellular",
    false,
  ],
  [
    "an unknown network where every policy agrees",
    "image",
    MEGABYTE,
    "unknown",
    true,
  ],
  [
    "an unknown network over the smallest limit",
    "image",
    2 * MEGABYTE,
    "unknown",
    false,
  ],
  ["an unknown network where only Wi-Fi refuses", "voice", 1, "unknown", false],
])("decides for %s", (_name, kind, sizeBytes, networkType, isAllowed) => {
  expect(
    isAutoDownloadAllowed(
      { kind, sizeBytes },
      { policies, isRoaming: false },
      networkType,
    ),
  ).toBe(isAllowed);
});

test.each([
  ["cellular", false],
  ["wifi", true],
])(
  "while roaming, a file on %s has permission %s",
  (networkType, isAllowed) => {
    expect(
      isAutoDownloadAllowed(
        { kind: "file", sizeBytes: 1 },
        { policies, isRoaming: true },
        networkType,
      ),
    ).toBe(isAllowed);
  },
);
