import { Mutex } from "async-mutex";

import { requestApi } from "../../api/client";
import { stageFile } from "../../media/attachments/stageFile";
import { downloadFile } from "../../media/downloads/downloads";
import { getContentSource } from "../../media/downloads/fileSources";
import type { StagedFile } from "../../media/types";
import { uploadMedia } from "../../media/uploadMedia";
import type { Files } from "../../services/Files";
import type { VoiceEffect } from "../voiceEffects";

export function stageRecording(files: Files, uri: string): Promise<StagedFile> {
  return stageFile(files, {
    kind: "voice",
    uri,
    fileName: "voice.m4a",
    mimeType: "audio/mp4",
  });
}

/** Returns a function that resolves with a local sample of the recording with an effect. The server renders each once. */
export function createPreviewLoader(
  files: Files,
  recordingUri: string,
): (effect: VoiceEffect) => Promise<string | null> {
  const mutex = new Mutex();
  const previewKeys = new Map<VoiceEffect, string>();
  let sourceKey: string | undefined;

  async function fetchPreview(effect: VoiceEffect): Promise<string> {
    sourceKey ??= (
      await uploadMedia(files, await stageRecording(files, recordingUri))
    ).mediaKey;
    const preview = await requestApi("post", "/voice-previews", {
      body: { mediaKey: sourceKey, effect },
    });
    await downloadFile(files, getContentSource(preview));
    previewKeys.set(effect, preview.mediaKey);
    return preview.mediaKey;
  }

  return async (effect) =>
    effect === "none"
      ? recordingUri
      : mutex.runExclusive(async () =>
          files.cache.findFile(
            previewKeys.get(effect) ?? (await fetchPreview(effect)),
          ),
        );
}
