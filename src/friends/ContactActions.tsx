import { ChatTeardropTextIcon } from "phosphor-react-native/src/icons/ChatTeardropText";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useStartCall } from "../calls/useStartCall";
import { useOpenConversation } from "../conversations/useOpenConversation";
import type { ButtonAction } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon, type IconComponent } from "../ui/Icon";
import { Spinner } from "../ui/Spinner";
import { Text } from "../ui/Text";
import { useIsLargeText } from "../ui/text/useIsLargeText";
import { spacing } from "../ui/theme/tokens";
import type { PublicUser } from "./types";

export const CONTACT_ACTIONS_HEIGHT = 74;

export function ContactActions({ user }: { user: PublicUser }) {
  const { t } = useTranslation("friends");
  const { openConversation, isOpening } = useOpenConversation();
  const startCall = useStartCall();

  return (
    <View style={styles.row}>
      <ContactButton
        icon={ChatTeardropTextIcon}
        label={t("profile.message")}
        isLoading={isOpening}
        onPress={() => openConversation(user.id)}
      />
      <ContactButton
        icon={PhoneIcon}
        label={t("profile.call")}
        onPress={() => startCall(user, "app_voice")}
      />
      <ContactButton
        icon={VideoCameraIcon}
        label={t("profile.video")}
        onPress={() => startCall(user, "app_video")}
      />
    </View>
  );
}

interface ContactButtonProps extends ButtonAction {
  icon: IconComponent;
  isLoading?: boolean;
}

function ContactButton({
  icon,
  label,
  isLoading,
  onPress,
}: ContactButtonProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.button, isLargeText && styles.fullWidth]}
    >
      {isLoading ? (
        <Spinner size={24} />
      ) : (
        <Icon icon={icon} size={24} tone="accent" weight="fill" />
      )}
      <Text variant="secondaryStrong" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  fullWidth: { minWidth: "100%" },
  button: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
});
