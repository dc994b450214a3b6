import { showErrorToast } from "../../connection/showErrorToast";
import { useStagedAttachments } from "../../media/attachments/useStagedAttachments";
import { createOutboxMedia } from "../../media/outboxUploads";
import { useServices } from "../../services/useServices";
import { useConversationContext } from "../ConversationContext";

export function useComposerAttachments(restoreDraft: (text: string) => void) {
  const services = useServices();
  const { sendContent } = useConversationContext();
  const attachments = useStagedAttachments();

  /** Sends one message for each file, with `caption` on the last. What cannot be stored stays staged. */
  async function sendAttachments(caption: string | null): Promise<void> {
    const { files } = attachments;
    attachments.setFiles([]);
    for (const [index, file] of files.entries()) {
      try {
        const body = index === files.length - 1 ? caption : null;
        sendContent(
          { kind: file.kind, body },
          await createOutboxMedia(services.files, file),
        );
      } catch (error) {
        attachments.setFiles(files.slice(index));
        restoreDraft(caption ?? "");
        showErrorToast(error);
        return;
      }
    }
  }

  return { attachments, sendAttachments };
}
