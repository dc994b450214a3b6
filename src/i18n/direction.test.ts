import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";

import { applyLayoutDirection, getTextDirection } from "./direction";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  reloadAppAsync: jest.fn(),
}));

beforeEach(async () => {
  jest.mocked(reloadAppAsync).mockClear();
  await AsyncStorage.clear();
});

test.each([
  ["فردا با Ana تماس بگیر!", "rtl"],
  ["👍 12 مرحبا", "rtl"],
  ["Ana مرحبا", "ltr"],
  ["+98 21 2345 6789", null],
])("the direction of %s is %s", (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});

test("a change of layout direction reloads the app", async () => {
  const forceRtl = jest.spyOn(I18nManager, "forceRTL");

  await applyLayoutDirection("rtl");

  expect(forceRtl).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("the current layout direction causes no reload", async () => {
  await applyLayoutDirection("ltr");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test("a reload that did not change the layout direction is not repeated", async () => {
  await applyLayoutDirection("rtl");

  await applyLayoutDirection("rtl");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
