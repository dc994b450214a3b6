import { ScrollView } from "react-native";

import { useCurrentUser } from "../../auth/sessionStore";
import { useMembers } from "../../conversations/data/useMembers";
import { filterUsers } from "../../friends/filterUsers";
import { UserAvatar } from "../../ui/avatar/UserAvatar";
import { ListRow } from "../../ui/ListRow";
import { LtrText } from "../../ui/LtrText";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import { useConversationContext } from "../ConversationContext";

const MAX_SUGGESTION_COUNT = 12;
const ROW_HEIGHT = 48;

interface MentionSuggestionsProps {
  query: string;
  onSelect: (handle: string) => void;
}

export function MentionSuggestions({
  query,
  onSelect,
}: MentionSuggestionsProps) {
  const styles = useStyles();
  const { id: userId } = useCurrentUser();
  const { data: members = [] } = useMembers(
    useConversationContext().conversationId,
  );
  const otherUsers = members
    .map(({ user }) => user)
    .filter(({ id }) => id !== userId);
  const suggestions = filterUsers(otherUsers, query).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {suggestions.map((user) => (
        <ListRow
          key={user.id}
          leading={
            <UserAvatar userId={user.id} photoUrl={user.avatarUrl} size={32} />
          }
          title={user.displayName}
          trailing={
            <LtrText
              variant="secondary"
              tone="muted"
              numberOfLines={1}
              style={styles.handle}
            >{`@${user.handle}`}</LtrText>
          }
          onPress={() => onSelect(user.handle)}
          style={styles.row}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    maxHeight: 3.5 * ROW_HEIGHT,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: { paddingVertical: spacing.xs },
  row: { minHeight: ROW_HEIGHT, paddingVertical: spacing.xs },
  handle: { maxWidth: "40%" },
}));
