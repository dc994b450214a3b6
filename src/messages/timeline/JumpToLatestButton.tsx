import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { useTranslation } from "react-i18next";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { Badge } from "../../ui/Badge";
import { Icon } from "../../ui/Icon";
import { ScalePressable } from "../../ui/ScalePressable";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../ui/theme/tokens";
import { useComposerInsets } from "../composer/useComposerInsets";

interface JumpToLatestButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function JumpToLatestButton({
  unreadCount,
  onPress,
}: JumpToLatestButtonProps) {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const { keyboardOffset } = useComposerInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: keyboardOffset }}
      style={styles.container}
    >
      <ScalePressable
        aria-label={
          unreadCount > 0
            ? t("unreadCount", { count: unreadCount })
            : t("jumpToLatest")
        }
        onPress={onPress}
        style={styles.button}
      >
        <Badge count={unreadCount} />
        <Icon icon={CaretDownIcon} size={20} weight="bold" />
      </ScalePressable>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: "absolute", bottom: spacing.md, end: spacing.gutter },
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
