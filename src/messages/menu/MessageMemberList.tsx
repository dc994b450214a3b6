import { BottomSheetSectionList } from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { QueryPlaceholder } from "../../connection/QueryPlaceholder";
import { useMembers } from "../../conversations/data/useMembers";
import { formatCount } from "../../i18n/formatting";
import { joinDetails } from "../../i18n/joinDetails";
import { UserAvatar } from "../../ui/avatar/UserAvatar";
import { ListRow } from "../../ui/ListRow";
import { SectionLabel } from "../../ui/SectionLabel";
import { ListSkeleton } from "../../ui/states/ListSkeleton";
import { spacing } from "../../ui/theme/tokens";
import type { Message } from "../data/types";
import { groupMembersByReaction, groupMembersByReceipt } from "./groupMembers";

interface MessageMemberListProps {
  message: Message;
  groupBy: "receipt" | "reaction";
}

/** Who has read or reacted to `message`, as the content of a full-height sheet. */
export function MessageMemberList({
  message,
  groupBy,
}: MessageMemberListProps) {
  const { t } = useTranslation("messages");
  const insets = useSafeAreaInsets();
  const { data: members, error, refetch } = useMembers(message.conversationId);

  if (!members) {
    return (
      <QueryPlaceholder
        error={error}
        onRetry={refetch}
        skeleton={<ListSkeleton rowCount={4} />}
      />
    );
  }
  const sections =
    groupBy === "receipt"
      ? groupMembersByReceipt(members, message).map(({ status, users }) => ({
          title: t(`status.${status}`),
          data: users,
        }))
      : groupMembersByReaction(members, message).map(({ emoji, users }) => ({
          title: emoji,
          data: users,
        }));

  return (
    <BottomSheetSectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={(user) => user.id}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <SectionLabel
          title={joinDetails([section.title, formatCount(section.data.length)])}
          style={styles.label}
        />
      )}
      renderItem={({ item: user }) => (
        <ListRow
          leading={
            <UserAvatar userId={user.id} photoUrl={user.avatarUrl} size={40} />
          }
          title={user.displayName}
        />
      )}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
