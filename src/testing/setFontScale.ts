import { Dimensions } from "react-native";

/** Call it before rendering. Each test starts with a `fontScale` of 1. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
}
