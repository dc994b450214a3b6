import { router } from "expo-router";
import { AddressBookIcon } from "phosphor-react-native/src/icons/AddressBook";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useContactStore } from "../../contacts/contactStore";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { IconCircle } from "../../ui/IconCircle";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";

export function EmptyRecommendations() {
  const { t } = useTranslation("discovery");
  const canRequestContacts = useContactStore(
    (state) => state.status === "undetermined",
  );

  return (
    <Card style={styles.card}>
      <View style={styles.explanation}>
        <IconCircle icon={UsersThreeIcon} size={44} />
        <Text variant="secondary" tone="muted" style={styles.message}>
          {t("recommended.empty")}
        </Text>
      </View>
      {canRequestContacts && (
        <Button
          icon={AddressBookIcon}
          iconWeight="fill"
          label={t("recommended.findContacts")}
          variant="soft"
          size="medium"
          // That screen explains what is shared before it requests the permission.
          onPress={() => router.navigate("/calls?segment=contacts")}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginHorizontal: spacing.gutter },
  explanation: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  message: { flex: 1 },
});
