import { router } from "expo-router";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "./IconButton";
import { ScalePressable } from "./ScalePressable";
import { MAX_COMPACT_FONT_SCALE } from "./text/typography";
import { createThemedStyles } from "./theme/createThemedStyles";
import { MIN_TOUCH_SIZE, SCREEN_HEADER_HEIGHT, spacing } from "./theme/tokens";
import type { Tone } from "./theme/tones";
import { UserText } from "./UserText";

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  subtitleTone?: Tone;
  /** Shown before the title, usually an avatar of size 40. */
  leading?: ReactNode;
  actions?: ReactNode;
  hasDivider?: boolean;
  onTitlePress?: () => void;
  onBack?: () => void;
}

function navigateBack() {
  // A screen opened from a link has no history.
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

export function ScreenHeader({
  title,
  subtitle,
  subtitleTone = "muted",
  leading,
  actions,
  hasDivider = false,
  onTitlePress,
  onBack = navigateBack,
}: ScreenHeaderProps) {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.titles}>
        {title ? (
          <UserText
            role="heading"
            text={title}
            variant="header"
            numberOfLines={subtitle ? 1 : 2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          />
        ) : null}
        {subtitle ? (
          <UserText
            text={subtitle}
            variant="caption"
            tone={subtitleTone}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          />
        ) : null}
      </View>
    </>
  );

  return (
    <View style={[styles.header, hasDivider && styles.divider]}>
      <IconButton
        icon={CaretLeftIcon}
        label={t("back")}
        variant="soft"
        weight="bold"
        isDirectional
        onPress={onBack}
      />
      {onTitlePress ? (
        <ScalePressable onPress={onTitlePress} style={styles.content}>
          {content}
        </ScalePressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    minHeight: SCREEN_HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 10,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  titles: { flex: 1 },
}));
