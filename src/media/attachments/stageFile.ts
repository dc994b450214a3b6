import { ApiError } from "../../api/ApiError";
import type { Files } from "../../services/Files";
import { BYTES_PER_MEGABYTE } from "../formatFileSize";
import type { StagedFile } from "../types";

const MAX_FILE_SIZE_BYTES = 100 * BYTES_PER_MEGABYTE;

/** Measures a temporary file, and rejects one whose size the server would refuse. */
export async function stageFile(
  files: Files,
  file: Omit<StagedFile, "sizeBytes">,
): Promise<StagedFile> {
  const sizeBytes = await files.getFileSizeBytes(file.uri);
  if (sizeBytes === 0) {
    throw new ApiError("invalid_media", "The file is empty");
  }
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ApiError(
      "file_too_large",
      `sizeBytes=${sizeBytes} exceeds MAX_FILE_SIZE_BYTES=${MAX_FILE_SIZE_BYTES}`,
    );
  }
  return { ...file, sizeBytes };
}
