import type { Schemas } from "../api/types";
import type { PickedFile } from "../services/MediaPicker";

export type ServerMedia = Schemas["MediaResponse"];

/** A temporary file that is ready to be uploaded. */
export interface StagedFile extends Omit<PickedFile, "kind"> {
  kind: Schemas["UploadMediaForm"]["kind"];
  sizeBytes: number;
}

/** The attachment of an unsent message. `fileId` identifies it in the outbox file store. */
export interface OutboxMedia extends Omit<StagedFile, "uri"> {
  fileId: string;
  waveform?: number[];
}

export type Media = ServerMedia | OutboxMedia;

export function isServerMedia(media: Media): media is ServerMedia {
  return "mediaKey" in media;
}
