import type { ReactNode } from "react";

import { showErrorToast } from "../../connection/showErrorToast";
import { type MediaHost, MediaHostContext } from "../../media/MediaHostContext";
import { openMessageMedia } from "../../media/viewer/openMessageMedia";
import { useConversationContext } from "../ConversationContext";
import { discardMessage } from "../data/actions";
import { useUploadProgress } from "../data/attachments";
import type { Message } from "../data/types";
import { BubblePressable } from "./BubblePressable";

interface MessageMediaHostProps {
  message: Message;
  children: ReactNode;
}

/** Connects the media inside a message to its upload, its gestures and its conversation. */
export function MessageMediaHost({ message, children }: MessageMediaHostProps) {
  const { allowsAutoDownload } = useConversationContext();
  const progress = useUploadProgress(message.id) ?? 0;
  const isUploading = message.attachment && message.status === "sending";

  const autoDownload = allowsAutoDownload ? "policy" : "never";
  const host: MediaHost = {
    autoDownload,
    upload: isUploading
      ? { progress, onCancel: () => discardMessage(message.id) }
      : null,
    openViewer: () =>
      void openMessageMedia(message, autoDownload).catch(showErrorToast),
    Pressable: BubblePressable,
  };
  return <MediaHostContext value={host}>{children}</MediaHostContext>;
}
