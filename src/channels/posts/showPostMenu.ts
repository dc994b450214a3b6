import { router } from "expo-router";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";

import { getSession } from "../../auth/sessionStore";
import { showErrorToast } from "../../connection/showErrorToast";
import { i18n } from "../../i18n/i18n";
import { copyText } from "../../messages/text/copyText";
import { openReportSheet } from "../../moderation/reportStore";
import {
  type SheetAction,
  showActionSheet,
} from "../../ui/overlays/actionSheetStore";
import { requestConfirmation } from "../../ui/overlays/dialogStore";
import { deletePost } from "../data/actions";
import type { Post } from "../data/types";

const t = i18n.getFixedT(null, ["channels", "common", "moderation"]);

async function confirmPostDeletion(post: Post) {
  const isConfirmed = await requestConfirmation({
    title: t("post.deleteTitle"),
    message: t("post.deleteMessage"),
    confirmLabel: t("common:delete"),
    isDestructive: true,
  });
  if (isConfirmed) {
    await deletePost(post).catch(showErrorToast);
  }
}

export function showPostMenu(post: Post, channelLink: string): void {
  const actions: SheetAction[] = [];
  if (post.body !== "") {
    actions.push({
      label: t("post.copyText"),
      icon: CopyIcon,
      onPress: () => void copyText(post.body),
    });
  }
  actions.push({
    label: t("link.copyChannelLink"),
    icon: LinkIcon,
    onPress: () => void copyText(channelLink),
  });
  if (post.channel.ownerId === getSession().user.id) {
    actions.push(
      {
        label: t("post.edit"),
        icon: PencilSimpleIcon,
        onPress: () =>
          router.navigate(`/c/${post.channel.slug}/post?postId=${post.id}`),
      },
      {
        label: t("post.delete"),
        icon: TrashIcon,
        isDestructive: true,
        onPress: () => void confirmPostDeletion(post),
      },
    );
  } else {
    actions.push({
      label: t("moderation:reportOrBlock"),
      icon: FlagIcon,
      isDestructive: true,
      onPress: () =>
        openReportSheet({
          type: "post",
          id: post.id,
          authorId: post.channel.ownerId,
        }),
    });
  }
  showActionSheet({ actions });
}
