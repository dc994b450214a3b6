import { XIcon } from "phosphor-react-native/src/icons/X";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { PublicUser } from "../friends/types";
import { UserAvatar } from "../ui/avatar/UserAvatar";
import { Icon } from "../ui/Icon";
import { ScalePressable } from "../ui/ScalePressable";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { radii, spacing } from "../ui/theme/tokens";

interface SelectedUserListProps {
  users: PublicUser[];
  onRemove: (user: PublicUser) => void;
}

export function SelectedUserList({ users, onRemove }: SelectedUserListProps) {
  const { t } = useTranslation("groups");
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {users.map((user) => (
        <ScalePressable
          key={user.id}
          aria-label={t("picker.deselect", { name: user.displayName })}
          onPress={() => onRemove(user)}
          style={styles.item}
        >
          <UserAvatar userId={user.id} photoUrl={user.avatarUrl} size={44} />
          <View style={styles.badge}>
            <Icon icon={XIcon} size={16} />
          </View>
        </ScalePressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing.xs },
  item: { paddingEnd: spacing.sm, paddingBottom: spacing.xs },
  badge: {
    position: "absolute",
    end: 0,
    bottom: 0,
    padding: 1,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.raised,
  },
}));
