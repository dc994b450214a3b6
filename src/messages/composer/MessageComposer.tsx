import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { StickerIcon } from "phosphor-react-native/src/icons/Sticker";
import { type ComponentRef, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type TextInput } from "react-native";

import { AttachButton } from "../../media/attachments/AttachButton";
import { StagedAttachmentList } from "../../media/attachments/StagedAttachmentList";
import { StickerPicker } from "../../stickers/StickerPicker";
import { IconButton } from "../../ui/IconButton";
import { RecordingControls } from "../../voiceNotes/recording/RecordingControls";
import { RecordingReview } from "../../voiceNotes/recording/RecordingReview";
import { useVoiceRecording } from "../../voiceNotes/recording/useVoiceRecording";
import { useConversationContext } from "../ConversationContext";
import { Composer } from "./Composer";
import { ComposerModeBar } from "./ComposerModeBar";
import { completeMention, findMentionQuery } from "./mentions";
import { MentionSuggestions } from "./MentionSuggestions";
import { useMessageComposer } from "./useMessageComposer";
import { MAX_MESSAGE_LENGTH } from "./validateMessageBody";

/** The only component that holds the typed text, so a keystroke renders nothing outside it. */
export function MessageComposer() {
  const { t } = useTranslation(["messages", "media", "stickers", "common"]);
  const { isGroup, sendContent } = useConversationContext();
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
  const { recording, phase } = useVoiceRecording();
  const [isStickerPickerOpen, setIsStickerPickerOpen] = useState(false);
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

  const modeBar = mode && <ComposerModeBar mode={mode} onCancel={clearMode} />;
  if (phase === "review" && !isEditing) {
    return <RecordingReview recording={recording} header={modeBar} />;
  }
  const isRecording = phase !== "idle" && phase !== "review";
  const isEmpty = text === "" && !hasAttachments && !isEditing;

  function toggleStickerPicker(): void {
    Keyboard.dismiss();
    setIsStickerPickerOpen(!isStickerPickerOpen);
  }

  function renderTrailing() {
    if (isEmpty || isRecording) {
      return (
        <>
          {!isRecording && (
            <IconButton
              icon={StickerIcon}
              label={t("stickers:title")}
              hue={isStickerPickerOpen ? "accent" : "neutral"}
              weight={isStickerPickerOpen ? "fill" : "regular"}
              onPress={toggleStickerPicker}
            />
          )}
          <RecordingControls recording={recording} phase={phase} />
        </>
      );
    }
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
          {isStickerPickerOpen && isEmpty && (
            <StickerPicker
              onSelect={(mediaKey) =>
                sendContent({ kind: "sticker", mediaKey })
              }
              onClose={() => setIsStickerPickerOpen(false)}
            />
          )}
          {modeBar}
          {!isEditing && <StagedAttachmentList attachments={attachments} />}
        </>
      }
      leading={!isEditing && <AttachButton attachments={attachments} />}
      trailing={renderTrailing()}
      inputProps={{
        ref: inputRef,
        onFocus: () => setIsStickerPickerOpen(false),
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
