import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AvatarGradient } from "../../ui/avatar/AvatarGradient";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import { applyOpacity } from "../../ui/theme/tones";
import { UserText } from "../../ui/UserText";
import type { Participant } from "../call";
import { CallAvatar } from "../CallAvatar";
import type { CallStatus } from "../callStatus";

const AVATAR_SIZES = { small: 52, medium: 76, large: 120 };

interface ParticipantTileProps {
  participant: Participant;
  name: string;
  status: CallStatus;
  size: keyof typeof AVATAR_SIZES;
}

export function ParticipantTile({
  participant,
  name,
  status,
  size,
}: ParticipantTileProps) {
  const { t } = useTranslation("calls");
  const styles = useStyles();
  const { user, isMuted } = participant;
  const statusText = status === "connected" ? null : t(`status.${status}`);
  const label = [name, statusText, isMuted && t("muted")]
    .filter(Boolean)
    .join(t("nameSeparator"));

  return (
    <View accessible role="img" aria-label={label} style={styles.tile}>
      <AvatarGradient userId={user.id} />
      <View style={styles.avatar}>
        <CallAvatar users={[user]} size={AVATAR_SIZES[size]} />
      </View>
      {statusText && (
        <View style={styles.status}>
          <Text variant="label" tone="onMedia" align="center">
            {statusText}
          </Text>
        </View>
      )}
      <View style={styles.caption}>
        <UserText
          text={name}
          variant="secondaryStrong"
          tone="onMedia"
          numberOfLines={1}
          style={styles.name}
        />
        {isMuted && (
          <Icon
            icon={MicrophoneSlashIcon}
            size={16}
            tone="onMedia"
            weight="fill"
          />
        )}
      </View>
    </View>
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
  avatar: {
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: applyOpacity(colors.onMedia, 0.18),
  },
  status: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  caption: {
    position: "absolute",
    start: 14,
    end: 14,
    bottom: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
}));
