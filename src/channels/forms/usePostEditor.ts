import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { hasErrorCode } from "../../api/ApiError";
import {
  countCodePoints,
  hasVisibleCharacter,
  normalizeText,
} from "../../i18n/userInput";
import { createPost, updatePost } from "../data/actions";
import type { Post } from "../data/types";
import { usePostMedia } from "./usePostMedia";

export const MAX_POST_LENGTH = 8000;

/** Edits `post`, or writes a new one. A failure keeps the draft. */
export function usePostEditor(
  channelId: string,
  post: Post | undefined,
  onSaved: () => void,
) {
  // Kept across attempts, so that a retry after a lost response cannot post twice.
  const [newPostId] = useState(() => randomUUID());
  const [text, setText] = useState(post?.body ?? "");
  const media = usePostMedia(post?.media ?? null);

  const body = hasVisibleCharacter(text) ? normalizeText(text) : "";
  const excessLength = countCodePoints(body) - MAX_POST_LENGTH;
  const hasChanges = body !== (post?.body ?? "") || media.isChanged;
  const hasContent = body !== "" || media.isAttached;

  const save = useMutation({
    mutationFn: async () => {
      const content = { body, mediaKey: await media.resolveMediaKey() };
      const savedPost =
        post ?? (await createPost(channelId, { id: newPostId, ...content }));
      // A new post differs when an earlier attempt reached the server and the draft changed since.
      if (savedPost.body !== body || savedPost.mediaKey !== content.mediaKey) {
        await updatePost(savedPost.id, content);
      }
    },
  });

  return {
    text,
    setText,
    media,
    excessLength,
    hasChanges,
    canSubmit:
      hasChanges &&
      hasContent &&
      excessLength <= 0 &&
      !media.attachments.isPicking,
    isSaving: save.isPending || save.isSuccess,
    requestError: hasErrorCode(save.error, "canceled") ? null : save.error,
    submitPost: () => save.mutate(undefined, { onSuccess: onSaved }),
  };
}
