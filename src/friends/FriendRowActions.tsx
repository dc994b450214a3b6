import { ChatTeardropTextIcon } from "phosphor-react-native/src/icons/ChatTeardropText";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useTranslation } from "react-i18next";

import { useOpenConversation } from "../conversations/useOpenConversation";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { useIsCompactLayout } from "../ui/useIsCompactLayout";
import type { FriendListSection } from "./friendListItems";
import type { PublicUser } from "./types";
import { useRelationshipAction } from "./useRelationshipAction";

interface FriendRowActionsProps {
  section: FriendListSection;
  user: PublicUser;
}

export function FriendRowActions({ section, user }: FriendRowActionsProps) {
  const { t } = useTranslation(["friends", "common"]);
  const { runAction, pendingAction } = useRelationshipAction(user.id);
  const { openConversation, openingUserId } = useOpenConversation();
  const isCompact = useIsCompactLayout();
  const name = user.displayName;

  switch (section) {
    case "received":
      return (
        <>
          {isCompact ? (
            <IconButton
              icon={CheckIcon}
              label={t("list.acceptLabel", { name })}
              variant="filled"
              size="small"
              weight="bold"
              isDisabled={pendingAction !== undefined}
              onPress={() => runAction("addFriend")}
            />
          ) : (
            <Button
              label={t("common:accept")}
              accessibilityLabel={t("list.acceptLabel", { name })}
              size="small"
              isLoading={pendingAction === "addFriend"}
              isDisabled={pendingAction === "removeFriend"}
              onPress={() => runAction("addFriend")}
            />
          )}
          <IconButton
            icon={XIcon}
            label={t("list.declineLabel", { name })}
            variant="soft"
            size="small"
            isDisabled={pendingAction !== undefined}
            onPress={() => runAction("removeFriend")}
          />
        </>
      );
    case "sent":
      return (
        <Button
          label={t("common:cancel")}
          accessibilityLabel={t("list.cancelLabel", { name })}
          variant="soft"
          hue="neutral"
          size="small"
          isLoading={pendingAction === "removeFriend"}
          onPress={() => runAction("removeFriend")}
        />
      );
    case "friends":
      return (
        <IconButton
          icon={ChatTeardropTextIcon}
          label={t("list.messageLabel", { name })}
          variant="soft"
          hue="accent"
          weight="fill"
          isDisabled={openingUserId === user.id}
          onPress={() => openConversation(user.id)}
        />
      );
  }
}
