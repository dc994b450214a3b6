import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useServices } from "../../services/useServices";
import type { VideoViewProps } from "../../services/WebRtc";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import { UserText } from "../../ui/UserText";
import type { Party } from "../call";
import { CallAvatar } from "../CallAvatar";
import { PartyGradient } from "./PartyGradient";
import { SpeakingRing } from "./SpeakingRing";

/** The largest size of the self view, which covers the bottom end corner of a large tile. */
export const SELF_VIEW_SIZE = { width: 116, height: 156 };
const MAX_AVATAR_SIZES = { small: 52, medium: 76, large: 120 };
/** A large tile also leaves room for the self view. */
const MAX_AVATAR_HEIGHT_RATIOS = { small: 0.5, medium: 0.5, large: 0.36 };
/** A tile without room for this size shows no avatar. */
const MIN_AVATAR_SIZE = 28;
/** The heights that the avatar leaves free. */
const NAME_CLEARANCE = 56;
const STATUS_CLEARANCE = 40;

export type TileSize = keyof typeof MAX_AVATAR_SIZES;

interface ParticipantTileProps {
  party: Party;
  name: string;
  /** Without it, only screen readers get the name, and a status replaces the avatar. */
  hasName?: boolean;
  status: string | null;
  isMuted: boolean;
  isSpeaking: boolean;
  /** Replaces the avatar. */
  video: VideoViewProps | null;
  size: TileSize;
}

export function ParticipantTile({
  party,
  name,
  hasName = true,
  status,
  isMuted,
  isSpeaking,
  video,
  size,
}: ParticipantTileProps) {
  const { t } = useTranslation("calls");
  const { VideoView } = useServices().webRtc;
  const styles = useStyles();
  const label = [name, status, isMuted && t("muted")]
    .filter(Boolean)
    .join(t("nameSeparator"));
  const isAudible = isSpeaking && !isMuted;
  const [height, setHeight] = useState(Infinity);
  const avatarSize = Math.min(
    MAX_AVATAR_SIZES[size],
    height * MAX_AVATAR_HEIGHT_RATIOS[size],
    height - (hasName ? NAME_CLEARANCE : 0) - (status ? STATUS_CLEARANCE : 0),
  );
  const hasAvatar = avatarSize >= MIN_AVATAR_SIZE && (hasName || !status);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.tile, hasName && styles.namedTile]}
    >
      <PartyGradient party={party} />
      {video ? (
        <>
          <VideoView {...video} />
          {isAudible && size === "medium" && (
            <View style={styles.speakingBorder} />
          )}
        </>
      ) : (
        hasAvatar && (
          <SpeakingRing isSpeaking={isAudible}>
            <CallAvatar parties={[party]} size={avatarSize} />
          </SpeakingRing>
        )
      )}
      {status && (
        <View
          style={[styles.label, hasName ? styles.scrim : styles.compactLabel]}
        >
          <Text
            variant="label"
            tone="onMedia"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {status}
          </Text>
        </View>
      )}
      {hasName ? (
        <View
          style={[
            styles.caption,
            size === "small" && !video && styles.smallCaption,
            size === "large" && styles.largeCaption,
          ]}
        >
          <View style={[styles.label, video && styles.scrim]}>
            <UserText
              text={name}
              variant={size === "small" ? "label" : "secondaryStrong"}
              tone="onMedia"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.name}
            />
            {isMuted && <MutedIcon />}
          </View>
        </View>
      ) : (
        isMuted && (
          <View style={[styles.mutedBadge, styles.scrim]}>
            <MutedIcon />
          </View>
        )
      )}
    </View>
  );
}

function MutedIcon() {
  return (
    <Icon icon={MicrophoneSlashIcon} size={16} tone="onMedia" weight="fill" />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  namedTile: { paddingBottom: spacing.lg },
  speakingBorder: {
    position: "absolute",
    inset: 0,
    borderWidth: 3,
    borderRadius: radii.card,
    borderColor: colors.onMedia,
  },
  label: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
  compactLabel: { paddingHorizontal: spacing.xs },
  scrim: { backgroundColor: colors.scrim },
  caption: {
    position: "absolute",
    start: spacing.sm,
    end: spacing.sm,
    bottom: spacing.sm,
    alignItems: "flex-start",
  },
  smallCaption: { start: 0, end: 0, alignItems: "center" },
  largeCaption: { end: SELF_VIEW_SIZE.width + spacing.lg },
  mutedBadge: {
    position: "absolute",
    top: spacing.xs,
    end: spacing.xs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
  },
  name: { flexShrink: 1 },
}));
