import { XIcon } from "phosphor-react-native/src/icons/X";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { getShortName } from "../conversations/getShortName";
import type { PublicUser } from "../friends/types";
import { UserAvatar } from "../ui/avatar/UserAvatar";
import { Icon } from "../ui/Icon";
import { ScalePressable } from "../ui/ScalePressable";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { MIN_TOUCH_SIZE, radii, spacing } from "../ui/theme/tokens";
import { UserText } from "../ui/UserText";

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
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {users.map((user) => (
        <ScalePressable
          key={user.id}
          aria-label={t("picker.deselect", { name: user.displayName })}
          onPress={() => onRemove(user)}
          style={styles.item}
        >
          <UserAvatar userId={user.id} photoUrl={user.avatarUrl} size={32} />
          <UserText
            text={getShortName(user)}
            variant="secondaryStrong"
            numberOfLines={1}
            style={styles.name}
          />
          <Icon icon={XIcon} size={16} tone="muted" weight="bold" />
        </ScalePressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { marginHorizontal: -spacing.gutter },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingStart: 6,
    paddingEnd: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  name: { maxWidth: 160 },
}));
