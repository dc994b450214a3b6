import { router } from "expo-router";
import { ChatTeardropTextIcon } from "phosphor-react-native/src/icons/ChatTeardropText";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { ShieldSlashIcon } from "phosphor-react-native/src/icons/ShieldSlash";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import { UserMinusIcon } from "phosphor-react-native/src/icons/UserMinus";
import { useTranslation } from "react-i18next";

import { showErrorToast } from "../connection/showErrorToast";
import type { Conversation } from "../conversations/data/types";
import { useOpenConversation } from "../conversations/useOpenConversation";
import type { PublicUser } from "../friends/types";
import {
  type SheetAction,
  showActionSheet,
} from "../ui/overlays/actionSheetStore";
import { requestConfirmation } from "../ui/overlays/dialogStore";
import { canManageGroup } from "./groupRules";
import type { MemberListItem } from "./members";
import { removeMember, setMemberRole } from "./requests";

export function useMemberMenu(
  group: Conversation,
): (member: MemberListItem) => void {
  const { t } = useTranslation(["groups", "common"]);
  const { openConversation } = useOpenConversation();

  async function confirmRemoval(user: PublicUser) {
    const isConfirmed = await requestConfirmation({
      title: t("removal.title", { name: user.displayName }),
      message: t("removal.message"),
      confirmLabel: t("common:remove"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeMember(group.id, user.id);
    }
  }

  function getAdminActions({ user, isAdmin }: MemberListItem): SheetAction[] {
    const newRole = isAdmin ? "member" : "admin";
    return [
      {
        icon: isAdmin ? ShieldSlashIcon : ShieldCheckIcon,
        label: t(isAdmin ? "menu.demote" : "menu.promote"),
        onPress: () =>
          void setMemberRole(group.id, user.id, newRole).catch(showErrorToast),
      },
      {
        icon: UserMinusIcon,
        label: t("menu.remove"),
        isDestructive: true,
        onPress: () => void confirmRemoval(user).catch(showErrorToast),
      },
    ];
  }

  return (member) => {
    const { user, isCurrentUser } = member;
    const openProfile = () => router.navigate(`/users/${user.id}`);
    if (isCurrentUser) {
      openProfile();
      return;
    }
    showActionSheet({
      title: user.displayName,
      actions: [
        { icon: UserIcon, label: t("menu.profile"), onPress: openProfile },
        {
          icon: ChatTeardropTextIcon,
          label: t("menu.message"),
          onPress: () => openConversation(user.id),
        },
        ...(canManageGroup(group) ? getAdminActions(member) : []),
      ],
    });
  };
}
