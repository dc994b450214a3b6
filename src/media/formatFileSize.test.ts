import { formatFileSize } from "./formatFileSize";

test.each([
  [0, "0 KB"],
  [1, "0.1 KB"],
  [820 * 1024, "820 KB"],
  [3.5 * 1024 ** 2, "3.5 MB"],
  [100 * 1024 ** 2, "100 MB"],
  [2 * 1024 ** 3, "2 GB"],
])("formats %d bytes as %s", (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
