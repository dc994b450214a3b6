import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "../ui/TextField";
import { MAX_TITLE_LENGTH, validateGroupTitle } from "./groupRules";

type GroupTitleFieldProps = Omit<
  ComponentProps<typeof TextField>,
  "label" | "error"
> & {
  value: string;
  /** A missing title is reported only after a submission. */
  isSubmitted: boolean;
};

export function GroupTitleField({
  isSubmitted,
  ...fieldProps
}: GroupTitleFieldProps) {
  const { t } = useTranslation("groups");
  const error = validateGroupTitle(fieldProps.value);
  const visibleError = isSubmitted || error === "tooLong" ? error : null;
  return (
    <TextField
      label={t("name.label")}
      placeholder={t("name.placeholder")}
      error={
        visibleError &&
        t(`name.${visibleError}`, { maxLength: MAX_TITLE_LENGTH })
      }
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
