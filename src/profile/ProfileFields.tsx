import { type ComponentRef, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";

import { SlugField } from "../ui/SlugField";
import { TextField } from "../ui/TextField";
import { spacing } from "../ui/theme/tokens";
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_HANDLE_LENGTH,
  MIN_HANDLE_LENGTH,
} from "./profileValidation";
import type { ProfileForm } from "./useProfileForm";

export function ProfileFields({ form }: { form: ProfileForm }) {
  const { t } = useTranslation("profile");
  const handleInputRef = useRef<ComponentRef<typeof TextInput>>(null);

  return (
    <View style={styles.fields}>
      <TextField
        label={t("form.name")}
        placeholder={t("form.namePlaceholder")}
        error={
          form.nameError &&
          t(`form.errors.${form.nameError}`, { max: MAX_DISPLAY_NAME_LENGTH })
        }
        value={form.nameText}
        onChangeText={form.changeName}
        autoFocus={form.nameText === ""}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => handleInputRef.current?.focus()}
      />
      <SlugField
        ref={handleInputRef}
        label={t("form.handle")}
        prefix="@"
        hint={t(
          form.isHandleAvailable ? "form.handleAvailable" : "form.handleHint",
        )}
        error={
          form.handleError &&
          t(`form.errors.${form.handleError}`, {
            min: MIN_HANDLE_LENGTH,
            max: MAX_HANDLE_LENGTH,
          })
        }
        isAvailable={form.isHandleAvailable}
        value={form.handleText}
        onChangeText={form.changeHandle}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.xl } });
