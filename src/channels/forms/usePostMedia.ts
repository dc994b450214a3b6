import { useEffect, useRef, useState } from "react";

import { useStagedAttachments } from "../../media/attachments/useStagedAttachments";
import type { ServerMedia } from "../../media/types";
import { uploadMedia } from "../../media/uploadMedia";
import { useServices } from "../../services/useServices";

export type PostMedia = ReturnType<typeof usePostMedia>;

/** A post's one photo or video: a staged file until it is uploaded, then `uploadedMedia`. */
export function usePostMedia(initialMedia: ServerMedia | null) {
  const { files } = useServices();
  const attachments = useStagedAttachments(1);
  const [uploadedMedia, setUploadedMedia] = useState(initialMedia);
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  const [stagedFile] = attachments.files;

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function resolveMediaKey(): Promise<string | null> {
    if (!stagedFile) {
      return uploadedMedia?.mediaKey ?? null;
    }
    abortControllerRef.current = new AbortController();
    setUploadProgress(0);
    const media = await uploadMedia(files, stagedFile, {
      signal: abortControllerRef.current.signal,
      onProgress: setUploadProgress,
    }).finally(() => setUploadProgress(null));
    setUploadedMedia(media);
    attachments.setFiles([]);
    return media.mediaKey;
  }

  return {
    attachments,
    uploadedMedia,
    upload:
      uploadProgress === null
        ? null
        : {
            progress: uploadProgress,
            onCancel: () => abortControllerRef.current?.abort(),
          },
    isAttached: stagedFile !== undefined || uploadedMedia !== null,
    isChanged: stagedFile !== undefined || uploadedMedia !== initialMedia,
    resolveMediaKey,
    removeUploadedMedia: () => setUploadedMedia(null),
  };
}
