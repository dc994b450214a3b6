import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { hasErrorCode } from "../api/ApiError";
import { useCurrentUser } from "../auth/sessionStore";
import { normalizeText } from "../i18n/userInput";
import { useHandleAvailability, useHandleSuggestion } from "./handleQueries";
import {
  type HandleError,
  normalizeHandle,
  validateDisplayName,
  validateHandle,
} from "./profileValidation";
import { fetchHandleSuggestion, updateProfile } from "./requests";

export type ProfileForm = ReturnType<typeof useProfileForm>;

/** The name and handle form. For a new user, the handle follows the name until it is edited. */
export function useProfileForm({ onSaved }: { onSaved: () => void }) {
  const user = useCurrentUser();
  const [nameText, setNameText] = useState(
    user.isProfileComplete ? user.displayName : "",
  );
  const [customHandleText, setCustomHandleText] = useState(
    user.isProfileComplete ? user.handle : null,
  );
  const [isSubmitted, setIsSubmitted] = useState(false);

  const displayName = normalizeText(nameText);
  const nameError = validateDisplayName(displayName);
  const customHandle =
    customHandleText === null ? null : normalizeHandle(customHandleText);
  const handleFormatError =
    customHandle === null ? null : validateHandle(customHandle);
  const isHandleChanged = customHandle !== user.handle;
  const suggestedHandle = useHandleSuggestion(
    customHandle === null && !nameError ? displayName : null,
  );
  const isCustomHandleAvailable = useHandleAvailability(
    isHandleChanged && !handleFormatError ? customHandle : null,
  );

  async function resolveSuggestedHandle(): Promise<string> {
    return suggestedHandle.isCurrent
      ? suggestedHandle.value
      : fetchHandleSuggestion(displayName);
  }

  const save = useMutation({
    mutationFn: async () =>
      updateProfile({
        displayName,
        handle: customHandle ?? (await resolveSuggestedHandle()),
      }),
  });
  const isHandleRejected = hasErrorCode(save.error, "handle_taken");

  function getVisibleHandleError(): HandleError | null {
    if (isHandleRejected || isCustomHandleAvailable === false) {
      return "handleTaken";
    }
    // Further typing can resolve the other format errors, so they wait for submission.
    return isSubmitted || handleFormatError === "handleCharacters"
      ? handleFormatError
      : null;
  }

  return {
    nameText,
    handleText: customHandleText ?? suggestedHandle.value,
    nameError: isSubmitted || nameError === "nameTooLong" ? nameError : null,
    handleError: getVisibleHandleError(),
    isHandleAvailable:
      !isHandleRejected &&
      (suggestedHandle.isCurrent || isCustomHandleAvailable === true),
    requestError: isHandleRejected ? null : save.error,
    hasChanges: displayName !== user.displayName || isHandleChanged,
    isSaving: save.isPending,
    changeName: (text: string) => {
      setNameText(text);
      save.reset();
    },
    changeHandle: (text: string) => {
      setCustomHandleText(text);
      save.reset();
    },
    submitForm: () => {
      setIsSubmitted(true);
      if (!nameError && !handleFormatError && !save.isPending) {
        save.mutate(undefined, { onSuccess: onSaved });
      }
    },
  };
}
