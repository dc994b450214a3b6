import { Mutex } from "async-mutex";
import { useEffect, useState } from "react";

import { useServices } from "../services/useServices";

// A phone has only a few video decoders.
const decoderMutex = new Mutex();

/** Returns the first frame of a video that the server does not have yet, or null until it is decoded. */
export function useVideoThumbnail(videoUri: string | null): string | null {
  const { files } = useServices();
  const [thumbnailUri, setThumbnailUri] = useState<string | null>(null);

  useEffect(() => {
    if (videoUri === null) {
      return;
    }
    let isCurrent = true;
    const creation = decoderMutex.runExclusive(() =>
      files.createVideoThumbnail(videoUri),
    );
    // A video that this device cannot decode has no thumbnail, and can still be sent.
    creation
      .then((uri) => isCurrent && setThumbnailUri(uri))
      .catch(() => undefined);
    return () => {
      isCurrent = false;
      setThumbnailUri(null);
      creation.then(files.deleteTemporaryFile).catch(() => undefined);
    };
  }, [files, videoUri]);

  return thumbnailUri;
}
