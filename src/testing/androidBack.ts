import { act } from "@testing-library/react-native";
import { BackHandler } from "react-native";

let backHandlers = [];

beforeEach(() => {
  backHandlers = [];
  jest
    .spyOn(BackHandler, "addEventListener")
    .mockImplementation((_eventName, handler) => {
      backHandlers.unshift(handler);
      return {
        remove: () => {
          backHandlers = backHandlers.filter((other) => other !== handler);
        },
      };
    });
});

/** Calls the handlers newest first, as Android does. Resolves with whether one handled the action. */
export function pressAndroidBack(): Promise<boolean> {
  return act(async () => backHandlers.some((handler) => handler()));
}
