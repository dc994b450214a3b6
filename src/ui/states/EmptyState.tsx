import { ScrollView, type StyleProp, View, type ViewStyle } from "react-native";

import { UserAvatar } from "../avatar/UserAvatar";
import { Button, type ButtonAction } from "../Button";
import type { IconComponent } from "../Icon";
import { IconCircle } from "../IconCircle";
import { Text } from "../Text";
import { createThemedStyles } from "../theme/createThemedStyles";
import type { Hue } from "../theme/themes";
import { radii, spacing } from "../theme/tokens";
import { useBottomInset } from "../useBottomInset";
import { ILLUSTRATION_SEEDS } from "../avatar/avatarColors";

interface EmptyStateProps {
  icon: IconComponent;
  hue?: Hue;
  title: string;
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** Adds a face on each side of the icon, for states about people. */
  hasAvatars?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Centers itself in the remaining space, clear of the tab bar, and scrolls when it overflows. */
export function EmptyState({
  icon,
  hue,
  title,
  message,
  action,
  secondaryAction,
  hasAvatars = false,
  style,
}: EmptyStateProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + spacing.xxl },
        style,
      ]}
    >
      <View style={styles.illustration}>
        {hasAvatars && (
          <UserAvatar
            userId={ILLUSTRATION_SEEDS.teal}
            size={56}
            style={styles.avatar}
          />
        )}
        <View style={hasAvatars && styles.iconOutline}>
          <IconCircle icon={icon} hue={hue} size={88} />
        </View>
        {hasAvatars && (
          <UserAvatar
            userId={ILLUSTRATION_SEEDS.pink}
            size={56}
            style={styles.avatar}
          />
        )}
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center">
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} hue={hue === "paid" ? hue : "accent"} />}
        {secondaryAction && (
          <Button {...secondaryAction} variant={action ? "text" : "soft"} />
        )}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.sm,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.xxxl,
  },
  illustration: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.md,
  },
  avatar: { opacity: 0.8 },
  iconOutline: {
    zIndex: 1,
    marginHorizontal: -14,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  actions: { marginTop: spacing.lg },
}));
