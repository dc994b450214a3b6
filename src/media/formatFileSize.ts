import { i18n } from "../i18n/i18n";

export const BYTES_PER_MEGABYTE = 1024 ** 2;

const UNITS = [
  { name: "gigabytes", sizeBytes: 1024 ** 3 },
  { name: "megabytes", sizeBytes: BYTES_PER_MEGABYTE },
] as const;
const SMALLEST_UNIT = { name: "kilobytes", sizeBytes: 1024 } as const;

/** Returns "820 KB", "3.4 MB" or "48 MB". It rounds up, so that no content appears as 0. */
export function formatFileSize(sizeBytes: number): string {
  const unit =
    UNITS.find((candidate) => sizeBytes >= candidate.sizeBytes) ??
    SMALLEST_UNIT;
  const exactSize = sizeBytes / unit.sizeBytes;
  const size =
    exactSize < 10 ? Math.ceil(exactSize * 10) / 10 : Math.ceil(exactSize);
  return i18n.t(`size.${unit.name}`, { ns: "media", size });
}
