import { BottomSheetSectionList } from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RequestErrorBanner } from "../../connection/RequestErrorBanner";
import { useMembers } from "../../conversations/data/useMembers";
import type { PublicUser } from "../../friends/types";
import { formatCount } from "../../i18n/formatting";
import { UserAvatar } from "../../ui/avatar/UserAvatar";
import { ListRow } from "../../ui/ListRow";
import { SectionLabel } from "../../ui/SectionLabel";
import { ListSkeleton } from "../../ui/states/ListSkeleton";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import type { Message } from "../data/types";
import { groupMembersByReaction, groupMembersByReceipt } from "./groupMembers";

interface Section {
  title: string;
  isEmoji?: boolean;
  data: PublicUser[];
}

interface MessageMemberListProps {
  message: Message;
  groupBy: "receipt" | "reaction";
  /** Must match the sheet. Only a full-height sheet can virtualize its rows. */
  isFullHeight: boolean;
}

function renderSectionHeader({ title, isEmoji, data }: Section) {
  return (
    <View accessible style={styles.header}>
      {isEmoji ? (
        <Text role="heading" variant="heading">
          {title}
        </Text>
      ) : (
        <SectionLabel title={title} />
      )}
      <Text variant="label" tone="muted">
        {formatCount(data.length)}
      </Text>
    </View>
  );
}

function renderUser({ id, avatarUrl, displayName }: PublicUser) {
  return (
    <ListRow
      key={id}
      leading={<UserAvatar userId={id} photoUrl={avatarUrl} size={40} />}
      title={displayName}
    />
  );
}

/** Who has read or reacted to `message`, as the content of a sheet. */
export function MessageMemberList({
  message,
  groupBy,
  isFullHeight,
}: MessageMemberListProps) {
  const { t } = useTranslation("messages");
  const insets = useSafeAreaInsets();
  const { data: members, error, refetch } = useMembers(message.conversationId);

  if (!members) {
    return (
      <View style={!isFullHeight && styles.section}>
        {error ? (
          <View style={styles.error}>
            <RequestErrorBanner error={error} onRetry={() => void refetch()} />
          </View>
        ) : (
          <ListSkeleton rowCount={4} avatarSize={40} />
        )}
      </View>
    );
  }
  const allSections =
    groupBy === "receipt"
      ? groupMembersByReceipt(members, message).map(({ status, users }) => ({
          title: t(`status.${status}`),
          data: users,
        }))
      : groupMembersByReaction(members, message).map(({ emoji, users }) => ({
          title: emoji,
          isEmoji: true,
          data: users,
        }));
  // The first section stays when it is empty, to say that nobody has read the message.
  const sections = allSections.filter(
    ({ data }, index) => index === 0 || data.length > 0,
  );

  if (!isFullHeight) {
    return sections.map((section) => (
      <View key={section.title} style={styles.section}>
        {renderSectionHeader(section)}
        {section.data.map(renderUser)}
      </View>
    ));
  }
  return (
    <BottomSheetSectionList
      sections={sections}
      keyExtractor={(user) => user.id}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => renderSectionHeader(section)}
      renderItem={({ item }) => renderUser(item)}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  section: { marginHorizontal: -spacing.gutter },
  error: { paddingHorizontal: spacing.gutter },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
