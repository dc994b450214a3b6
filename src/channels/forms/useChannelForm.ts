import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useDebounce } from "use-debounce";

import { hasErrorCode } from "../../api/ApiError";
import type { Schemas } from "../../api/types";
import {
  countCodePoints,
  hasVisibleCharacter,
  normalizeText,
} from "../../i18n/userInput";
import { getMediaUrl } from "../../media/downloads/fileSources";
import { normalizeHandle } from "../../profile/profileValidation";
import { saveChannel } from "../data/actions";
import { useSlugAvailability } from "../data/channelQueries";
import type { Channel } from "../data/types";
import {
  isSlugPrefix,
  MAX_DESCRIPTION_LENGTH,
  type SlugError,
  suggestSlug,
  validateName,
  validateSlug,
} from "./channelValidation";

const TYPING_PAUSE_MS = 1200;

export type ChannelForm = ReturnType<typeof useChannelForm>;

/** Edits `channel`, or creates one. A new channel's slug follows its name until it is edited. */
export function useChannelForm(
  channel: Channel | undefined,
  onSaved: (channel: Channel) => void,
) {
  const [nameText, setNameText] = useState(channel?.name ?? "");
  const [customSlugText, setCustomSlugText] = useState(channel?.slug);
  const [descriptionText, setDescriptionText] = useState(
    channel?.description ?? "",
  );
  // Undefined keeps the current photo, and null removes it.
  const [avatarKey, setAvatarKey] = useState<string | null>();
  const [isSubmitted, setIsSubmitted] = useState(false);

  const slugText = customSlugText ?? suggestSlug(nameText);
  const name = normalizeText(nameText);
  const slug = normalizeHandle(slugText);
  const description = hasVisibleCharacter(descriptionText)
    ? normalizeText(descriptionText)
    : "";

  const nameError = validateName(name);
  const slugFormatError = validateSlug(slug);
  const isDescriptionTooLong =
    countCodePoints(description) > MAX_DESCRIPTION_LENGTH;
  const [slugAtLastPause] = useDebounce(slug, TYPING_PAUSE_MS);
  const isSlugAvailable = useSlugAvailability(
    !slugFormatError && slug !== channel?.slug ? slug : null,
    channel?.id,
  );

  const save = useMutation({
    mutationFn: (values: Schemas["CreateChannelRequest"]) =>
      saveChannel(channel?.id, values),
  });
  const isSlugConflict = hasErrorCode(save.error, "slug_taken");

  function getVisibleSlugError(): SlugError | null {
    if (
      isSlugAvailable === false ||
      (isSlugConflict && save.variables?.slug === slug)
    ) {
      return "slugTaken";
    }
    const isTyping = slug === "" || slug !== slugAtLastPause;
    return isTyping && isSlugPrefix(slug) && !isSubmitted
      ? null
      : slugFormatError;
  }
  const slugError = getVisibleSlugError();

  return {
    nameText,
    slugText,
    descriptionText,
    photoUrl:
      avatarKey === undefined
        ? channel?.avatarUrl
        : avatarKey && getMediaUrl(avatarKey),
    setAvatarKey,
    setNameText,
    setSlugText: setCustomSlugText,
    setDescriptionText,
    nameError: isSubmitted || nameError === "tooLong" ? nameError : null,
    slugError,
    isSlugAvailable: isSlugAvailable === true && !slugError,
    isDescriptionTooLong,
    requestError: isSlugConflict ? null : save.error,
    hasChanges:
      avatarKey !== undefined ||
      name !== (channel?.name ?? "") ||
      slug !== (channel?.slug ?? "") ||
      description !== (channel?.description ?? ""),
    isSaving: save.isPending || save.isSuccess,
    submitForm: () => {
      setIsSubmitted(true);
      if (!nameError && !slugFormatError && !isDescriptionTooLong) {
        save.mutate(
          { name, slug, description, avatarKey },
          { onSuccess: onSaved },
        );
      }
    },
  };
}
