import { AppRegistry } from "react-native";

import { backgroundCallModule } from "../../../modules/background-call";
import { createNativeBackgroundCall } from "./createNativeBackgroundCall";

jest.mock("../../../modules/background-call", () => ({
  BACKGROUND_CALL_TASK_NAME: "BackgroundCall",
  backgroundCallModule: { startService: jest.fn(async () => undefined) },
}));

test("the foreground service's task runs until the service is stopped", async () => {
  const registerTask = jest
    .spyOn(AppRegistry, "registerHeadlessTask")
    .mockImplementation();
  const backgroundCall = createNativeBackgroundCall();
  const onComplete = jest.fn();

  backgroundCall.startService({ title: "Call in progress", usesCamera: true });
  const task = registerTask.mock.lastCall[1]()({}).then(onComplete);
  await new Promise(setImmediate);
  expect(backgroundCallModule.startService).toHaveBeenCalledWith(
    "Call in progress",
    true,
  );
  expect(onComplete).not.toHaveBeenCalled();

  backgroundCall.stopService();
  await task;
  expect(onComplete).toHaveBeenCalled();
});
