import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ApiError } from "../../api/ApiError";
import { showErrorToast } from "../../connection/showErrorToast";
import type { PickedFile } from "../../services/MediaPicker";
import { useServices } from "../../services/useServices";
import { showToast } from "../../ui/overlays/toastStore";
import type { StagedFile } from "../types";
import { requestCameraAccess } from "./requestCameraAccess";
import { stageFile } from "./stageFile";

const MAX_ATTACHMENT_COUNT = 10;

/** `image` and `video` are captured with the camera. */
export type AttachmentSource = "library" | "image" | "video" | "documents";

export type StagedAttachments = ReturnType<typeof useStagedAttachments>;

/** The files that a composer will send. A refused file gets a toast and leaves the others staged. */
export function useStagedAttachments(maxCount = MAX_ATTACHMENT_COUNT) {
  const { t } = useTranslation("media");
  const services = useServices();
  const [files, setFiles] = useState<StagedFile[]>([]);
  const [isPicking, setIsPicking] = useState(false);
  const remainingCount = maxCount - files.length;

  function showCountLimit() {
    showToast({
      message: t("attachments.countLimit", { maxCount }),
      kind: "error",
    });
  }

  function openPicker(source: AttachmentSource): Promise<PickedFile[]> {
    const { mediaPicker } = services;
    switch (source) {
      case "library":
        return mediaPicker.pickFromLibrary(remainingCount);
      case "documents":
        return mediaPicker.pickDocuments();
      default:
        return mediaPicker.captureWithCamera(source);
    }
  }

  async function stagePickedFiles(pickedFiles: PickedFile[]) {
    if (pickedFiles.length > remainingCount) {
      showCountLimit();
    }
    for (const pickedFile of pickedFiles.slice(0, remainingCount)) {
      await stageFile(services.files, pickedFile).then(
        (file) => setFiles((stagedFiles) => [...stagedFiles, file]),
        showErrorToast,
      );
    }
  }

  async function pickAndStageFiles(source: AttachmentSource) {
    const usesCamera = source === "image" || source === "video";
    if (
      !usesCamera ||
      (await requestCameraAccess(services.permissions, source))
    ) {
      setIsPicking(true);
      await stagePickedFiles(await openPicker(source));
    }
  }

  function pickFiles(source: AttachmentSource) {
    if (remainingCount === 0) {
      showCountLimit();
      return;
    }
    pickAndStageFiles(source)
      .catch((error: unknown) =>
        showErrorToast(new ApiError("invalid_media", String(error))),
      )
      .finally(() => setIsPicking(false));
  }

  return {
    files,
    isPicking,
    pickFiles,
    removeFile: (file: StagedFile) =>
      setFiles((stagedFiles) =>
        stagedFiles.filter((stagedFile) => stagedFile !== file),
      ),
    setFiles,
  };
}
