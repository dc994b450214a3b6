import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { formatPin } from "../profile/pin";
import { PinCard } from "../profile/PinCard";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SectionLabel } from "../ui/SectionLabel";
import { TextField } from "../ui/TextField";
import { spacing } from "../ui/theme/tokens";
import { findPinError, normalizePin, PIN_LENGTH } from "./pinEntry";
import { PinLookupResult } from "./PinLookupResult";

const PLACEHOLDER = formatPin("•".repeat(PIN_LENGTH));
// Both show Latin letters without word composition, whatever the user's keyboard language.
const KEYBOARD_TYPE =
  Platform.OS === "android" ? "visible-password" : "ascii-capable";

export function FindByPinScreen({ initialPin }: { initialPin: string }) {
  const { t } = useTranslation("discovery");
  const [pin, setPin] = useState(() => normalizePin(initialPin));
  const pinError = findPinError(pin);

  return (
    <Screen
      isScrollable
      isPadded
      header={<ScreenHeader title={t("pin.title")} />}
      style={styles.content}
    >
      <TextField
        label={t("pin.label")}
        hint={t("pin.hint", { length: PIN_LENGTH })}
        error={pinError && t(`pin.errors.${pinError}`, { length: PIN_LENGTH })}
        value={formatPin(pin)}
        onChangeText={(text) => setPin(normalizePin(text))}
        placeholder={PLACEHOLDER}
        variant="pin"
        align="center"
        autoFocus={initialPin === ""}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="done"
      />
      {pin.length === PIN_LENGTH && !pinError && <PinLookupResult pin={pin} />}
      <View style={styles.section}>
        <SectionLabel title={t("ownPinTitle")} />
        <PinCard />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.md },
  section: { gap: spacing.sm },
});
