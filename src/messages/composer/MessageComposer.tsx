import { useTranslation } from "react-i18next";

import { sendMessage } from "../data/actions";
import { Composer } from "./Composer";
import { setDraft, useDraft } from "./draftStore";
import { MAX_MESSAGE_LENGTH, validateMessageBody } from "./validateMessageBody";

/** The only subscriber to the draft, so a keystroke renders nothing outside it. */
export function MessageComposer({
  conversationId,
}: {
  conversationId: string;
}) {
  const { t } = useTranslation("messages");
  const draft = useDraft(conversationId);
  const { body, excessLength, isValid } = validateMessageBody(draft);

  function sendDraft(): void {
    sendMessage(conversationId, { kind: "text", body });
    setDraft(conversationId, "");
  }

  return (
    <Composer
      text={draft}
      placeholder={t("composer.placeholder")}
      error={
        excessLength > 0
          ? t("composer.tooLong", {
              maxLength: MAX_MESSAGE_LENGTH,
              excessLength,
            })
          : undefined
      }
      canSend={isValid}
      onChangeText={(text) => setDraft(conversationId, text)}
      onSend={sendDraft}
    />
  );
}
