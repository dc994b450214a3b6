import type { ReactNode } from "react";

import { type MediaHost, MediaHostContext } from "../../media/MediaHostContext";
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

  const host: MediaHost = {
    autoDownload: allowsAutoDownload ? "policy" : "never",
    upload: isUploading
      ? { progress, onCancel: () => discardMessage(message.id) }
      : null,
    Pressable: BubblePressable,
  };
  return <MediaHostContext value={host}>{children}</MediaHostContext>;
}
