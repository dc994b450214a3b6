import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import type { ComponentProps } from "react";

import { Icon } from "./Icon";
import { TextField } from "./TextField";

type SlugFieldProps = ComponentProps<typeof TextField> & {
  isAvailable: boolean;
};

/** A field for a unique ASCII name: a handle or a channel's slug. */
export function SlugField({ isAvailable, ...fieldProps }: SlugFieldProps) {
  return (
    <TextField
      trailing={
        isAvailable && (
          <Icon icon={CheckCircleIcon} size={20} tone="success" weight="fill" />
        )
      }
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      keyboardType="ascii-capable"
      {...fieldProps}
    />
  );
}
