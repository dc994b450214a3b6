import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { useIsOffline } from "../api/connectionStore";
import { Icon } from "../ui/Icon";
import { useToastOffset } from "../ui/overlays/useToastOffset";
import { Text } from "../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../ui/text/typography";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { spacing } from "../ui/theme/tokens";

interface ConnectionBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** The notice under a header while the server is unreachable. Renders nothing otherwise. */
export function ConnectionBanner({ style }: ConnectionBannerProps) {
  return useIsOffline() ? <OfflineBanner style={style} /> : null;
}

function OfflineBanner({ style }: ConnectionBannerProps) {
  const { t } = useTranslation(["shell", "common"]);
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  useToastOffset(height);

  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      onLayout={(event) => {
        setHeight(event.nativeEvent.layout.height);
      }}
      style={[styles.banner, style]}
    >
      <Icon icon={CloudSlashIcon} size={16} tone="warning" weight="fill" />
      <Text
        variant="label"
        tone="warning"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {t("common:offline")}
      </Text>
      <Text
        variant="caption"
        tone="warning"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {t("reconnecting")}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
    backgroundColor: colors.warning.soft,
  },
}));
