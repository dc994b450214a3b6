import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCurrentUser } from "../../auth/sessionStore";
import { getLatestProfile } from "../../conversations/data/profiles";
import { getDisplayName } from "../../friends/getDisplayName";
import { Icon } from "../../ui/Icon";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import { UserText } from "../../ui/UserText";
import {
  getMessageIcon,
  getMessagePreview,
  type PreviewSource,
} from "../getMessagePreview";

interface QuoteProps {
  /** Null when the user may not read the original. */
  source: PreviewSource | null;
  /** Replaces the sender's name. */
  title?: string;
}

export function Quote({ source, title }: QuoteProps) {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const { id: userId } = useCurrentUser();
  // The outbox and the composer hold their own copy of a quoted message.
  const heading =
    title ??
    (source?.sender.id === userId
      ? t("you")
      : source && getDisplayName(getLatestProfile(source.sender)));
  const icon = source && getMessageIcon(source);

  return (
    <View style={styles.quote}>
      <View style={styles.rule} />
      {heading !== null && (
        <UserText
          text={heading}
          variant="label"
          tone="accent"
          numberOfLines={1}
        />
      )}
      <View style={styles.preview}>
        {icon && <Icon icon={icon} size={16} tone="muted" weight="fill" />}
        <UserText
          text={source ? getMessagePreview(source) : t("quoteUnavailable")}
          variant="secondary"
          tone="muted"
          numberOfLines={1}
          style={styles.previewText}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: { paddingStart: 11 },
  rule: {
    position: "absolute",
    start: 0,
    top: 1,
    bottom: 1,
    width: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent.fill,
  },
  preview: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  previewText: { flexShrink: 1 },
}));
