import { Dimensions } from "react-native";

/** Call it before rendering. React Native's Jest preset reports a font scale of 2. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
}
