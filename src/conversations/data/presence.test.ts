import { renderHook } from "@testing-library/react-native";

import { startTestSync } from "../../testing/chatFixtures";
import { fakeServer } from "../../testing/fakeServer";
import { runAndFlush } from "../../testing/renderChatHooks";
import { useIsOnline } from "./presence";

jest.useFakeTimers();

test("a user stops showing as online when the friendship ends", async () => {
  fakeServer.onRequest("get", "/presence", { onlineUserIds: ["ana"] });
  await runAndFlush(() => startTestSync([]));
  const { result } = await renderHook(() => useIsOnline("ana"));
  expect(result.current).toBe(true);
  fakeServer.onRequest("get", "/presence", { onlineUserIds: [] });

  await runAndFlush(() =>
    fakeServer.publishEvent("account:changed", { accountRevision: 1 }),
  );

  expect(result.current).toBe(false);
});
