import { type ReactNode, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { joinDetails } from "../../i18n/joinDetails";
import { useServices } from "../../services/useServices";
import type { VideoViewProps } from "../../services/WebRtc";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import { useAnnouncement } from "../../ui/useAnnouncement";
import { useBottomInset } from "../../ui/useBottomInset";
import { useIsNarrowScreen } from "../../ui/useIsNarrowScreen";
import { UserText } from "../../ui/UserText";
import type { Party } from "../call";
import { CallAvatar } from "../CallAvatar";
import { usePartyNames } from "../partyNames";
import { PartyGradient } from "./PartyGradient";
import { RingingIndicator } from "./RingingIndicator";

const MAX_AVATAR_SIZE = 132;
/** The largest share of the portrait's height that the avatar takes, which keeps the status in view. */
const AVATAR_HEIGHT_RATIO = 0.26;
/** In a shorter portrait, the text needs all of the height. */
const MIN_AVATAR_PORTRAIT_HEIGHT = 180;
/** Room for the ringing indicator, as a fraction of the avatar's size. */
const AVATAR_MARGIN_RATIO = 0.36;

interface CallPortraitLayoutProps {
  parties: Party[];
  status: string;
  detail?: string | null;
  isRinging?: boolean;
  /** Drawn behind the avatar. */
  video?: VideoViewProps | null;
  /** Buttons in the top corners. */
  headerActions?: ReactNode;
  banner?: ReactNode;
  /** The row of buttons under the portrait. */
  children: ReactNode;
}

/** The layout of a call before and after it has media: who, what is happening, and the actions. */
export function CallPortraitLayout({
  parties,
  status,
  detail,
  isRinging = false,
  video,
  headerActions,
  banner,
  children,
}: CallPortraitLayoutProps) {
  const styles = useStyles();
  const names = usePartyNames(parties);
  const { VideoView } = useServices().webRtc;
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isNarrowScreen = useIsNarrowScreen();
  const [portraitHeight, setPortraitHeight] = useState(Infinity);
  const avatarSize = Math.min(
    MAX_AVATAR_SIZE,
    portraitHeight * AVATAR_HEIGHT_RATIO,
  );
  const { fontScale } = useWindowDimensions();
  const hasAvatar = portraitHeight / fontScale >= MIN_AVATAR_PORTRAIT_HEIGHT;
  useAnnouncement(joinDetails([status, names]));

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top + spacing.sm, paddingBottom: bottomInset },
      ]}
    >
      <View
        onLayout={(event) => setPortraitHeight(event.nativeEvent.layout.height)}
        style={styles.portrait}
      >
        {parties[0] && (
          <View style={[styles.backdrop, !isRinging && styles.dimmed]}>
            <PartyGradient party={parties[0]} />
          </View>
        )}
        {video && (
          <>
            <VideoView {...video} />
            <View style={[styles.backdrop, styles.scrim]} />
          </>
        )}
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {hasAvatar && (
            <View
              style={[
                styles.avatar,
                { marginVertical: avatarSize * AVATAR_MARGIN_RATIO },
              ]}
            >
              {isRinging && <RingingIndicator />}
              <CallAvatar parties={parties.slice(0, 1)} size={avatarSize} />
            </View>
          )}
          <UserText
            role="heading"
            text={names}
            variant={isNarrowScreen ? "heading" : "title"}
            numberOfLines={2}
            tone="onMedia"
            align="center"
          />
          <Text aria-live="polite" tone="onMedia" align="center">
            {status}
          </Text>
          {detail ? (
            <Text variant="bodyStrong" tone="onMedia" align="center">
              {detail}
            </Text>
          ) : null}
        </ScrollView>
        <View style={styles.headerActions}>{headerActions}</View>
      </View>
      {banner}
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
  backdrop: { position: "absolute", inset: 0 },
  scrim: { backgroundColor: colors.scrim },
  dimmed: { opacity: 0.3 },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  headerActions: {
    position: "absolute",
    top: spacing.sm,
    start: spacing.sm,
    end: spacing.sm,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  avatar: { alignSelf: "center" },
  actions: {
    flexDirection: "row",
    paddingVertical: spacing.lg,
  },
}));
