import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Icon } from "../ui/Icon";
import { ScalePressable } from "../ui/ScalePressable";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { MIN_TOUCH_SIZE, radii, spacing } from "../ui/theme/tokens";
import { UserText } from "../ui/UserText";

const AVATAR_SIZE = 32;

interface SelectedRecipientListProps<Recipient> {
  recipients: Recipient[];
  getName: (recipient: Recipient) => string;
  renderAvatar: (recipient: Recipient, size: number) => ReactNode;
  onRemove: (recipient: Recipient) => void;
}

/** A row of removable chips, for a footer that is padded by the gutter. */
export function SelectedRecipientList<Recipient extends { id: string }>({
  recipients,
  getName,
  renderAvatar,
  onRemove,
}: SelectedRecipientListProps<Recipient>) {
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
      {recipients.map((recipient) => (
        <ScalePressable
          key={recipient.id}
          aria-label={t("picker.deselect", { name: getName(recipient) })}
          onPress={() => onRemove(recipient)}
          style={styles.item}
        >
          {renderAvatar(recipient, AVATAR_SIZE)}
          <UserText
            text={getName(recipient)}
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
  list: { flexGrow: 0, marginHorizontal: -spacing.gutter },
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
    paddingStart: 5,
    paddingEnd: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  name: { maxWidth: 160 },
}));
