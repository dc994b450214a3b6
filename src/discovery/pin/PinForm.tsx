import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { formatPin } from "../../profile/pin";
import { TextField } from "../../ui/TextField";
import { findPinError, normalizePin, PIN_LENGTH } from "./pinEntry";
import { PinLookupResult } from "./PinLookupResult";

const PLACEHOLDER = formatPin("•".repeat(PIN_LENGTH));
// Both show Latin letters without word composition, whatever the user's keyboard language.
const KEYBOARD_TYPE =
  Platform.OS === "android" ? "visible-password" : "ascii-capable";

interface PinFormProps {
  pin: string;
  onChange: (pin: string) => void;
}

export function PinForm({ pin, onChange }: PinFormProps) {
  const { t } = useTranslation("discovery");
  const pinError = findPinError(pin);

  return (
    <>
      <TextField
        label={t("pin.label")}
        hint={t("pin.hint", { length: PIN_LENGTH })}
        error={pinError && t(`pin.errors.${pinError}`, { length: PIN_LENGTH })}
        value={formatPin(pin)}
        onChangeText={(text) => onChange(normalizePin(text))}
        placeholder={PLACEHOLDER}
        variant="pin"
        align="center"
        autoFocus={pin === ""}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="done"
      />
      {pin.length === PIN_LENGTH && !pinError && <PinLookupResult pin={pin} />}
    </>
  );
}
