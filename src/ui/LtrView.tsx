import { useMemo } from "react";
import { View, type ViewProps } from "react-native";

import {
  type InterfaceScript,
  InterfaceScriptContext,
  useInterfaceScript,
} from "./text/useInterfaceScript";

/** A container that never mirrors: code cells, keypads and phone number fields. */
export function LtrView({ style, ...viewProps }: ViewProps) {
  const { typeface } = useInterfaceScript();
  const script = useMemo<InterfaceScript>(
    () => ({ typeface, direction: "ltr" }),
    [typeface],
  );
  return (
    <InterfaceScriptContext value={script}>
      <View style={[{ direction: script.direction }, style]} {...viewProps} />
    </InterfaceScriptContext>
  );
}
