import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { setServerReachable } from "../api/connectionStore";
import { renderScreen } from "../testing/renderScreen";
import { SCREEN_HEADER_HEIGHT } from "../ui/theme/tokens";
import { ConnectionBanner } from "./ConnectionBanner";

const BANNER_HEIGHT = 30;

async function renderOfflineBanner() {
  await renderScreen(<ConnectionBanner />);
  await act(() => setServerReachable(false));
  await fireEvent(screen.getByRole("alert"), "layout", {
    nativeEvent: { layout: { height: BANNER_HEIGHT } },
  });
}

test("toasts appear below the banner", async () => {
  await renderOfflineBanner();

  expect(screen.getByTestId("toast-host")).toHaveStyle({
    top: SCREEN_HEADER_HEIGHT + BANNER_HEIGHT,
  });
});

test.each([
  ["the server is reachable", () => setServerReachable(true)],
  ["another screen covers the banner", () => router.push("/settings")],
])("toasts return to the header when %s", async (_condition, hideBanner) => {
  await renderOfflineBanner();

  await act(hideBanner);

  expect(screen.getByTestId("toast-host")).toHaveStyle({
    top: SCREEN_HEADER_HEIGHT,
  });
});
