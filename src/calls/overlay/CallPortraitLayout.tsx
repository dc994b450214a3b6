import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AvatarGradient } from "../../ui/avatar/AvatarGradient";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import { useBottomInset } from "../../ui/useBottomInset";
import { UserText } from "../../ui/UserText";
import type { CallUser } from "../call";
import { CallAvatar } from "../CallAvatar";
import { formatNames } from "../formatNames";
import { RingingIndicator } from "./RingingIndicator";

const AVATAR_SIZE = 132;

interface CallPortraitLayoutProps {
  users: CallUser[];
  status: string;
  isRinging?: boolean;
  banner?: ReactNode;
  /** The row of buttons under the portrait. */
  children: ReactNode;
}

/** The layout of a call before and after it has media: who, what is happening, and the actions. */
export function CallPortraitLayout({
  users,
  status,
  isRinging = false,
  banner,
  children,
}: CallPortraitLayoutProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top + spacing.sm, paddingBottom: bottomInset },
      ]}
    >
      {banner}
      <View style={styles.portrait}>
        {users[0] && (
          <View style={[styles.gradient, !isRinging && styles.dimmed]}>
            <AvatarGradient userId={users[0].id} />
          </View>
        )}
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <View style={styles.avatar}>
            {isRinging && <RingingIndicator />}
            <CallAvatar users={users.slice(0, 1)} size={AVATAR_SIZE} />
          </View>
          <UserText
            role="heading"
            text={formatNames(users)}
            variant="title"
            tone="onMedia"
            align="center"
          />
          <Text aria-live="polite" tone="onMedia" align="center">
            {status}
          </Text>
        </ScrollView>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
  },
  portrait: {
    flex: 1,
    borderRadius: radii.sheet,
    overflow: "hidden",
    backgroundColor: colors.surface,
  },
  gradient: { position: "absolute", inset: 0 },
  dimmed: { opacity: 0.3 },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xxl,
  },
  avatar: { alignSelf: "center", marginVertical: 48 },
  actions: {
    flexDirection: "row",
    justifyContent: "space-evenly",
    paddingVertical: spacing.lg,
  },
}));
