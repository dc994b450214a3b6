import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { Linking } from "react-native";

import { ApiError } from "../api/ApiError";
import { BuyCreditSheet } from "../credit/purchase/BuyCreditSheet";
import {
  acceptPurchases,
  MOBILE_PHONE,
  MUM,
  serveQuote,
  startCreditSession,
} from "../credit/testing/creditFixtures";
import { fakeServer } from "../testing/fakeServer";
import { enterText, pressButton } from "../testing/interactions";
import { renderScreen } from "../testing/renderScreen";
import { Keypad } from "./Keypad";
import { startKeypad } from "./keypadStore";

const mockStartPhoneCall = jest.fn();
jest.mock("../calls/useStartPhoneCall", () => ({
  useStartPhoneCall: () => mockStartPhoneCall,
}));
jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const resetKeypad = startKeypad();
beforeEach(() => resetKeypad());

async function renderKeypad(balanceCents = 843) {
  const services = await startCreditSession({
    balanceCents,
    addressBookEntries: [MUM],
  });
  return renderScreen(
    <>
      <Keypad />
      <BuyCreditSheet />
    </>,
    { services },
  );
}

function getNumberField() {
  return screen.getByLabelText("Phone number", { includeHiddenElements: true });
}

async function enterQuotedNumber() {
  await enterText("Phone number", MOBILE_PHONE);
  await screen.findByText(/Mobile$/);
}

function refuseQuotes(code) {
  fakeServer.onRequest("get", "/rates/quote", new ApiError(code, "Refused"));
}

describe("entering a number", () => {
  test("a long press of 0 enters a plus sign", async () => {
    await renderKeypad();

    await fireEvent(screen.getByRole("button", { name: "0" }), "longPress");
    await pressButton("4");
    await pressButton("4");
    await pressButton("2");

    expect(getNumberField()).toHaveDisplayValue("+44 2");
  });

  test("a pasted number shows its rate and the minutes available", async () => {
    getStringAsync.mockResolvedValue("Tel: +61 491-570-157");
    await renderKeypad();

    await pressButton("Paste a number");

    expect(
      await screen.findByText("$0.06 a minute · your $8.43 lasts 140 min"),
    ).toBeOnTheScreen();
  });

  test("pasting text without a number keeps the typed one", async () => {
    getStringAsync.mockResolvedValue("See you at six");
    await renderKeypad();
    await enterQuotedNumber();

    await pressButton("Paste a number");

    expect(
      await screen.findByText(/no phone number to paste/),
    ).toBeOnTheScreen();
    expect(getNumberField()).toHaveDisplayValue("+61 491 570 157");
  });

  test("a national number is shown in full for the selected country", async () => {
    await renderKeypad();
    await pressButton(/^Country or region/);
    await enterText("Search by name or code", "Vietnam");
    await pressButton("Vietnam +84");

    await fireEvent.changeText(getNumberField(), "0912345678");

    expect(getNumberField()).toHaveDisplayValue("+84 912 345 678");
  });

  test("a picked contact fills in the number", async () => {
    await renderKeypad();

    await pressButton("Choose a contact");
    await pressButton(/^Mum/);

    expect(getNumberField()).toHaveDisplayValue("+61 491 570 157");
  });

  test("Send SMS opens the number's thread", async () => {
    const { getPathname } = await renderKeypad();
    await enterQuotedNumber();

    await pressButton("Send SMS");

    expect(getPathname()).toBe("/sms/61491570157");
  });
});

describe("dialing", () => {
  test("without credit, the same number is dialed only after a purchase", async () => {
    await renderKeypad(0);
    acceptPurchases(999);
    await enterQuotedNumber();

    await pressButton("Call");
    await pressButton("Buy credit");
    await pressButton("Buy for €9.99");
    await pressButton("Done");
    await pressButton("Call");

    await waitFor(() =>
      expect(mockStartPhoneCall.mock.calls).toEqual([
        [{ phone: MOBILE_PHONE, perMinuteCents: 6 }],
      ]),
    );
  });

  test("a free destination is dialed with a negative balance", async () => {
    await renderKeypad(-499);
    serveQuote({ free: true, perMinuteCents: 0 });
    await enterQuotedNumber();

    await pressButton("Call");

    await waitFor(() => expect(mockStartPhoneCall).toHaveBeenCalled());
  });

  test("a changed rate needs confirmation", async () => {
    await renderKeypad();
    await enterQuotedNumber();
    serveQuote({ perMinuteCents: 9 });
    mockStartPhoneCall.mockRejectedValueOnce(
      new ApiError("price_changed", "Refused"),
    );

    await pressButton("Call");

    expect(
      await screen.findByText("This call now costs $0.09 a minute."),
    ).toBeOnTheScreen();
    expect(mockStartPhoneCall).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["premium_number", /^Premium-rate numbers/],
    ["rate_unavailable", /can’t call or text this number/],
  ])("%s is explained before dialing", async (code, message) => {
    await renderKeypad();
    refuseQuotes(code);

    await enterText("Phone number", MOBILE_PHONE);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test("an incomplete number is not dialed", async () => {
    await renderKeypad();
    refuseQuotes("invalid_phone");
    await enterText("Phone number", "20255");

    await pressButton("Call");

    expect(await screen.findByText(/valid phone number/)).toBeOnTheScreen();
    expect(mockStartPhoneCall).not.toHaveBeenCalled();
  });

  test.each([
    ["daily_spending_limit_reached", /daily spending limit/],
    ["daily_free_limit_reached", /free minutes for today/],
  ])("%s is explained", async (code, message) => {
    mockStartPhoneCall.mockRejectedValueOnce(new ApiError(code, "Refused"));
    await renderKeypad();
    await enterQuotedNumber();

    await pressButton("Call");

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test("an emergency number goes to the system dialer", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue();
    await renderKeypad();
    refuseQuotes("emergency_number");
    await enterText("Phone number", "113");

    await pressButton("Call");
    await pressButton("Open dialler");

    await waitFor(() => expect(openUrl).toHaveBeenCalledWith("tel:113"));
  });

  test.each([
    ["112", true],
    ["113", false],
  ])(
    "%s offers the system dialer without a request (online: %s)",
    async (number, isReachable) => {
      await renderKeypad();
      await act(async () => fakeServer.setReachable(isReachable));
      await enterText("Phone number", number);

      await pressButton("Call");

      expect(await screen.findByText("Emergency number")).toBeOnTheScreen();
      expect(fakeServer.getRequests("get", "/rates/quote")).toEqual([]);
    },
  );

  test("dialing is disabled offline", async () => {
    await renderKeypad();
    await enterQuotedNumber();

    await act(async () => fakeServer.setReachable(false));

    expect(await screen.findByText(/connected again/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Call" })).toBeDisabled();
  });
});
