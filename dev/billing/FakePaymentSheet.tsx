import { useState } from "react";
import { ScrollView, View } from "react-native";

import { Button } from "../../src/ui/Button";
import { useAndroidBack } from "../../src/ui/overlays/useAndroidBack";
import { SettingsGroup } from "../../src/ui/settings/SettingsGroup";
import { SettingsRadioRow } from "../../src/ui/settings/SettingsRadioRow";
import { Text } from "../../src/ui/Text";
import { createThemedStyles } from "../../src/ui/theme/createThemedStyles";
import { radii, spacing } from "../../src/ui/theme/tokens";
import { useBottomInset } from "../../src/ui/useBottomInset";
import type { PaymentOutcome, PaymentRequest } from "./paymentSheetStore";

const TEST_CARDS = [
  { outcome: "approved", digits: "4242", description: "Approved" },
  { outcome: "declined", digits: "0002", description: "Declined" },
  {
    outcome: "delayed",
    digits: "3220",
    description: "Pending, then approved after 10 seconds",
  },
  {
    outcome: "unreported",
    digits: "0119",
    description: "Approved without telling the app; restore it",
  },
] as const;

/** Stands in for the store's payment sheet. The test card decides the outcome. */
export function FakePaymentSheet({ pack, onComplete }: PaymentRequest) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const [outcome, setOutcome] = useState<PaymentOutcome>("approved");
  const cancelPayment = () => onComplete("canceled");
  useAndroidBack(true, cancelPayment);

  return (
    <View aria-modal style={styles.scrim}>
      <ScrollView
        style={styles.sheet}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <Text role="heading" variant="heading">
          Test payment
        </Text>
        <Text variant="secondary" tone="muted">
          No money moves. A release build shows the store’s own sheet.
        </Text>
        <SettingsGroup style={styles.cards}>
          {TEST_CARDS.map((card) => (
            <SettingsRadioRow
              key={card.outcome}
              label={`Test card •••• ${card.digits}`}
              description={card.description}
              isSelected={card.outcome === outcome}
              onPress={() => setOutcome(card.outcome)}
            />
          ))}
        </SettingsGroup>
        <Button
          label={`Pay ${pack.displayPrice}`}
          hue="neutral"
          onPress={() => onComplete(outcome)}
        />
        <Button label="Cancel" variant="text" onPress={cancelPayment} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: {
    position: "absolute",
    inset: 0,
    justifyContent: "flex-end",
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexGrow: 0,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  content: {
    gap: spacing.xs,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.gutter,
  },
  cards: { marginVertical: spacing.md },
}));
