import { type ComponentRef, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import {
  MAX_HANDLE_LENGTH,
  MIN_HANDLE_LENGTH,
} from "../../profile/profileValidation";
import { SlugField } from "../../ui/SlugField";
import { TextField } from "../../ui/TextField";
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from "./channelValidation";
import type { ChannelForm } from "./useChannelForm";

const LINK_PREFIX = "/c/";

export function ChannelFields({ form }: { form: ChannelForm }) {
  const { t } = useTranslation("channels");
  const slugInputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const descriptionInputRef = useRef<ComponentRef<typeof TextInput>>(null);
  return (
    <>
      <TextField
        label={t("form.name")}
        placeholder={t("form.namePlaceholder")}
        error={
          form.nameError &&
          t(`form.errors.${form.nameError}`, { max: MAX_NAME_LENGTH })
        }
        value={form.nameText}
        onChangeText={form.setNameText}
        readOnly={form.isSaving}
        autoFocus={form.nameText === ""}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => slugInputRef.current?.focus()}
      />
      <SlugField
        ref={slugInputRef}
        label={t("form.slug")}
        prefix={LINK_PREFIX}
        hint={t(form.isSlugAvailable ? "form.slugAvailable" : "form.slugHint")}
        error={
          form.slugError &&
          t(`form.errors.${form.slugError}`, {
            min: MIN_HANDLE_LENGTH,
            max: MAX_HANDLE_LENGTH,
          })
        }
        isAvailable={form.isSlugAvailable}
        value={form.slugText}
        onChangeText={form.setSlugText}
        readOnly={form.isSaving}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => descriptionInputRef.current?.focus()}
      />
      <TextField
        ref={descriptionInputRef}
        multiline
        label={t("form.description")}
        placeholder={t("form.descriptionPlaceholder")}
        hint={t("form.publicNotice")}
        error={
          form.isDescriptionTooLong
            ? t("form.errors.tooLong", { max: MAX_DESCRIPTION_LENGTH })
            : null
        }
        value={form.descriptionText}
        onChangeText={form.setDescriptionText}
        readOnly={form.isSaving}
      />
    </>
  );
}
