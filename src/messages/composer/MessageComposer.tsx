import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { type ComponentRef, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { AttachButton } from "../../media/attachments/AttachButton";
import { StagedAttachmentList } from "../../media/attachments/StagedAttachmentList";
import { IconButton } from "../../ui/IconButton";
import { useConversationContext } from "../ConversationContext";
import { Composer } from "./Composer";
import { ComposerModeBar } from "./ComposerModeBar";
import { completeMention, findMentionQuery } from "./mentions";
import { MentionSuggestions } from "./MentionSuggestions";
import { useMessageComposer } from "./useMessageComposer";
import { MAX_MESSAGE_LENGTH } from "./validateMessageBody";

/** The only component that holds the typed text, so a keystroke renders nothing outside it. */
export function MessageComposer() {
  const { t } = useTranslation(["messages", "media", "common"]);
  const { isGroup } = useConversationContext();
  const {
    mode,
    text,
    excessLength,
    attachments,
    hasAttachments,
    canSubmit,
    changeText,
    clearMode,
    submitText,
  } = useMessageComposer();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  // Counted from the end, so that it stays correct while the selection event lags behind a keystroke.
  const [lengthAfterCursor, setLengthAfterCursor] = useState(0);
  const cursorOffset = text.length - lengthAfterCursor;
  const mentionQuery = isGroup ? findMentionQuery(text, cursorOffset) : null;

  const isEditing = mode?.type === "edit";
  const modeKey = mode && `${mode.type}:${mode.message.id}`;
  useEffect(() => {
    if (modeKey) {
      inputRef.current?.focus();
    }
  }, [modeKey]);

  function renderTrailing() {
    if (isEditing) {
      return (
        <IconButton
          icon={CheckIcon}
          label={t("common:save")}
          variant="filled"
          weight="bold"
          isDisabled={!canSubmit}
          onPress={submitText}
        />
      );
    }
    return null;
  }

  return (
    <Composer
      text={text}
      placeholder={t(
        hasAttachments ? "media:attachments.caption" : "composer.placeholder",
      )}
      error={
        excessLength > 0
          ? t("composer.tooLong", {
              maxLength: MAX_MESSAGE_LENGTH,
              excessLength,
            })
          : undefined
      }
      canSend={canSubmit}
      header={
        <>
          {mentionQuery !== null && (
            <MentionSuggestions
              query={mentionQuery}
              onSelect={(handle) =>
                changeText(completeMention(text, cursorOffset, handle))
              }
            />
          )}
          {mode && <ComposerModeBar mode={mode} onCancel={clearMode} />}
          {!isEditing && <StagedAttachmentList attachments={attachments} />}
        </>
      }
      leading={!isEditing && <AttachButton attachments={attachments} />}
      trailing={renderTrailing()}
      inputProps={{
        ref: inputRef,
        onSelectionChange: ({ nativeEvent }) =>
          setLengthAfterCursor(
            Math.max(0, text.length - nativeEvent.selection.end),
          ),
      }}
      onChangeText={changeText}
      onSend={submitText}
    />
  );
}
