import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ConversationAvatar } from "../conversations/ConversationAvatar";
import type { Conversation } from "../conversations/data/types";
import { getConversationTitle } from "../conversations/getConversationTitle";
import { AvatarEditor } from "../media/avatars/AvatarEditor";
import { Text } from "../ui/Text";
import { spacing } from "../ui/theme/tokens";
import { UserText } from "../ui/UserText";
import { canManageGroup } from "./groupRules";
import { updateGroup } from "./requests";

export function GroupSummary({ group }: { group: Conversation }) {
  const { t } = useTranslation("groups");
  const avatar = <ConversationAvatar conversation={group} size={104} />;
  return (
    <View style={styles.summary}>
      <View style={styles.avatar}>
        {canManageGroup(group) ? (
          <AvatarEditor
            hasPhoto={group.avatarUrl !== null}
            onChange={(avatarKey) => updateGroup(group.id, { avatarKey })}
          >
            {avatar}
          </AvatarEditor>
        ) : (
          avatar
        )}
      </View>
      <UserText
        role="heading"
        text={getConversationTitle(group)}
        variant="heading"
        align="center"
      />
      <Text variant="secondary" tone="muted" align="center">
        {group.isReadOnly
          ? t("info.notMember")
          : t("members.count", { count: group.memberCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs },
  avatar: { alignItems: "center", marginBottom: spacing.md },
});
