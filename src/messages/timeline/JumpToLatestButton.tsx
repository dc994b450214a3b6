import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { Button } from "../../ui/Button";
import { spacing } from "../../ui/theme/tokens";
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
  const { keyboardOffset } = useComposerInsets();
  const hasUnread = unreadCount > 0;
  return (
    <KeyboardStickyView
      offset={{ opened: keyboardOffset }}
      style={styles.container}
    >
      <Button
        label={
          hasUnread
            ? t("unreadCount", { count: unreadCount })
            : t("jumpToLatest")
        }
        icon={ArrowDownIcon}
        variant={hasUnread ? "filled" : "soft"}
        size="small"
        onPress={onPress}
      />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", bottom: spacing.md, alignSelf: "center" },
});
