import { screen } from "@testing-library/react-native";

import { ApiError } from "../api/ApiError";
import {
  MOBILE_PHONE,
  startCreditSession,
} from "../credit/testing/creditFixtures";
import { fakeServer } from "../testing/fakeServer";
import { enterText, pressButton } from "../testing/interactions";
import { renderScreen } from "../testing/renderScreen";
import { CalleePickerSheet } from "./CalleePickerSheet";
import { createParticipant } from "./testing/callFactories";

const ANA = createParticipant("Ana").user;
const onSelect = jest.fn();
const onSelectNumber = jest.fn();

async function renderPicker(friendsResponse: unknown) {
  const services = await startCreditSession();
  fakeServer.onRequest("get", "/friends", friendsResponse);
  await renderScreen(
    <CalleePickerSheet
      isOpen
      hasCallButtons
      title="New call"
      onClose={jest.fn()}
      onSelect={onSelect}
      onSelectNumber={onSelectNumber}
    />,
    { services },
  );
}

test("a friend can be chosen for a video call", async () => {
  await renderPicker({ items: [ANA] });

  await pressButton("Video call: Ana");

  expect(onSelect).toHaveBeenCalledWith(ANA, "app_video");
});

test("a number can be chosen when the friends fail to load", async () => {
  await renderPicker(new ApiError("server_busy", "Lock timeout"));
  await enterText("Name or phone number", MOBILE_PHONE);
  await screen.findByText("$0.06 a minute");

  await pressButton(/491 570 157/);

  expect(onSelectNumber.mock.calls).toMatchObject([
    [{ phone: MOBILE_PHONE, perMinuteCents: 6 }],
  ]);
});
