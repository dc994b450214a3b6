import { isServerMedia, type Media } from "../types";

/** Where a file is stored on the device, and where the server has it. */
export interface FileSource {
  type: "content" | "thumbnail" | "outbox";
  /** The media key, or the file id of an outbox file. */
  key: string;
  fileName: string;
}

export type FileReference = Pick<FileSource, "type" | "key">;

const MEDIA_URL_PREFIX = "/media/";

/** Returns the form that `avatarUrl` has. */
export function getMediaUrl(mediaKey: string): string {
  return MEDIA_URL_PREFIX + mediaKey;
}

export function parseMediaKey(mediaUrl: string): string {
  return mediaUrl.slice(MEDIA_URL_PREFIX.length);
}

export function getContentSource(media: Media): FileSource {
  const { fileName } = media;
  return isServerMedia(media)
    ? { type: "content", key: media.mediaKey, fileName }
    : { type: "outbox", key: media.fileId, fileName };
}

export function getThumbnailSource(mediaKey: string): FileSource {
  return { type: "thumbnail", key: mediaKey, fileName: "thumbnail.webp" };
}

export function getFileId({ type, key }: FileReference): string {
  return type === "thumbnail" ? `${key}-thumbnail` : key;
}

export function getDownloadPath({ type, key }: FileSource): string {
  return type === "thumbnail"
    ? `${getMediaUrl(key)}/thumbnail`
    : getMediaUrl(key);
}
