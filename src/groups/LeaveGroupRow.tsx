import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { useTranslation } from "react-i18next";

import { useCurrentUser } from "../auth/sessionStore";
import { showErrorToast } from "../connection/showErrorToast";
import type { Conversation } from "../conversations/data/types";
import { useMembers } from "../conversations/data/useMembers";
import { requestConfirmation } from "../ui/overlays/dialogStore";
import { SettingsRow } from "../ui/settings/SettingsRow";
import { findSuccessor } from "./members";
import { removeMember } from "./requests";

export function LeaveGroupRow({ group }: { group: Conversation }) {
  const { t } = useTranslation("groups");
  const { id: userId } = useCurrentUser();
  const { data: members = [] } = useMembers(group.id);

  async function confirmLeaving() {
    const successor = findSuccessor(members, userId);
    const isConfirmed = await requestConfirmation({
      title: t("leave.title"),
      message: successor
        ? t("leave.successorMessage", { name: successor.user.displayName })
        : t("leave.message"),
      confirmLabel: t("leave.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeMember(group.id, userId);
    }
  }

  return (
    <SettingsRow
      isDestructive
      icon={SignOutIcon}
      isIconDirectional
      label={t("leave.label")}
      onPress={() => void confirmLeaving().catch(showErrorToast)}
    />
  );
}
