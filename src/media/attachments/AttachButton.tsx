import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../ui/IconButton";
import { showAttachmentSources, VISUAL_SOURCES } from "./showAttachmentSources";
import type { StagedAttachments } from "./useStagedAttachments";

export function AttachButton({
  attachments,
}: {
  attachments: StagedAttachments;
}) {
  const { t } = useTranslation("media");

  return (
    <IconButton
      icon={PlusIcon}
      label={t("attachments.add")}
      variant="soft"
      weight="bold"
      isDisabled={attachments.isPicking}
      onPress={() =>
        showAttachmentSources(
          [...VISUAL_SOURCES, "documents"],
          attachments.pickFiles,
        )
      }
    />
  );
}
