import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ApiError } from "../api/ApiError";
import { RatesScreen } from "../rates/RatesScreen";
import { fakeServer } from "../testing/fakeServer";
import { enterText, pressButton } from "../testing/interactions";
import { renderScreen } from "../testing/renderScreen";
import { CreditActivityScreen } from "./activity/CreditActivityScreen";
import { CreditCard } from "./CreditCard";
import { BuyCreditSheet } from "./purchase/BuyCreditSheet";
import { startCredit } from "./startCredit";
import {
  acceptPurchases,
  MOBILE_PHONE,
  MUM,
  serveBalance,
  startCreditSession,
} from "./testing/creditFixtures";

let services;
let stopCredit;

beforeEach(async () => {
  services = await startCreditSession({
    balanceCents: 0,
    addressBookEntries: [MUM],
  });
  stopCredit = startCredit(services);
});

afterEach(() => act(async () => stopCredit()));

test("the credit card follows a balance change from another device", async () => {
  await renderScreen(<CreditCard />, { services });
  await screen.findByText("$0.00");

  serveBalance(843);
  await act(async () =>
    fakeServer.publishEvent("balance:update", { balanceCents: 843 }),
  );

  expect(await screen.findByText("$8.43")).toBeOnTheScreen();
  expect(
    await screen.findByText("140 min or 168 SMS to 🇦🇺 mobiles"),
  ).toBeOnTheScreen();
});

test("the credit card offers Retry when the balance fails to load", async () => {
  fakeServer.onRequest("get", "/credit", new ApiError("server_busy", "Busy"));
  await renderScreen(<CreditCard />, { services });
  await screen.findByText("We couldn’t load your balance.");
  serveBalance(843);

  await pressButton("Retry");

  expect(await screen.findByText("$8.43")).toBeOnTheScreen();
});

describe("Buy credit", () => {
  async function openSheet() {
    await renderScreen(
      <>
        <CreditCard />
        <BuyCreditSheet />
      </>,
      { services },
    );
    await pressButton("Buy credit");
  }

  test("the chosen pack is sold at the store's price and credited", async () => {
    acceptPurchases(1999);
    await openSheet();

    await fireEvent.press(
      await screen.findByText("333 min or 399 SMS to 🇦🇺 mobiles"),
    );
    await pressButton("Buy for €19.99");

    expect(await screen.findByText("$19.99 added")).toBeOnTheScreen();
    expect(
      await screen.findByText(/^Your balance is \$19\.99/),
    ).toBeOnTheScreen();
  });

  test("the result of a purchase replaces the sheet's title", async () => {
    acceptPurchases(999);
    await openSheet();

    await pressButton("Buy for €9.99");
    await screen.findByText("$9.99 added");

    expect(screen.queryByRole("heading", { name: "Buy credit" })).toBeNull();
  });

  test("reopening after a purchase shows the packs", async () => {
    acceptPurchases(999);
    await openSheet();
    await pressButton("Buy for €9.99");
    await pressButton("Done");

    await pressButton("Buy credit");

    expect(await screen.findByText("Buy for €9.99")).toBeOnTheScreen();
  });

  test("a canceled payment says that nothing was charged", async () => {
    services.billing.purchase.mockResolvedValue({ status: "canceled" });
    await openSheet();

    await pressButton("Buy for €9.99");

    expect(await screen.findByText(/You weren’t charged/)).toBeOnTheScreen();
  });

  test("a declined payment can be tried again", async () => {
    services.billing.purchase.mockRejectedValue(new Error("Declined"));
    await openSheet();

    await pressButton("Buy for €9.99");

    expect(await screen.findByText(/didn’t go through/)).toBeOnTheScreen();
    await waitFor(() =>
      expect(
        screen.getByRole("button", { name: "Buy for €9.99" }),
      ).toBeEnabled(),
    );
  });

  test("a pending payment is credited when the store approves it", async () => {
    services.billing.purchase.mockResolvedValue({ status: "pending" });
    acceptPurchases(999);
    await openSheet();
    await pressButton("Buy for €9.99");
    await screen.findByText(/payment is pending/);

    await act(async () => services.billing.completePendingPurchase("receipt"));

    expect(
      await screen.findByText("Your credit has been added."),
    ).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.queryByText(/payment is pending/)).toBeNull(),
    );
  });

  test("Restore purchases credits an unfinished purchase", async () => {
    acceptPurchases(499);
    await openSheet();
    services.billing.addPaidPurchase("receipt");

    await pressButton("Restore purchases");

    expect(
      await screen.findByText("Your credit has been added."),
    ).toBeOnTheScreen();
  });

  test("buying is disabled offline", async () => {
    await openSheet();
    const button = await screen.findByRole("button", { name: "Buy for €9.99" });

    await act(async () => fakeServer.setReachable(false));

    expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
    expect(button).toBeDisabled();
  });

  test("an unreachable store offers Retry", async () => {
    services.billing.listPacks.mockRejectedValueOnce(new Error("Unavailable"));
    await openSheet();

    await pressButton("Retry");

    expect(await screen.findAllByRole("radio")).toHaveLength(3);
  });
});

describe("Credit activity", () => {
  async function renderActivity(items) {
    fakeServer.onRequest("get", "/credit/entries", { items, nextCursor: null });
    await renderScreen(<CreditActivityScreen />, { services });
  }

  test.each([
    [
      { reason: "call", amountCents: -12, rateCents: 6, durationSeconds: 61 },
      "MumCall · 1:01 at $0.06/min−$0.12",
    ],
    [
      { reason: "call", amountCents: 0, rateCents: 0, durationSeconds: 5 },
      "MumCall · 0:05Free",
    ],
    [
      { reason: "sms", amountCents: -10, rateCents: 5, segments: 2 },
      "MumSMS · 2 segments at $0.05−$0.10",
    ],
    [{ reason: "refund", amountCents: 5 }, "Refund+$0.05"],
    [{ reason: "purchase", amountCents: 999, phone: null }, "Purchase+$9.99"],
    [
      { reason: "refund", amountCents: -999, phone: null },
      "by the store−$9.99",
    ],
  ])("%j is explained", async (entry, expectedText) => {
    await renderActivity([
      {
        id: "1",
        phone: MOBILE_PHONE,
        createdAt: "2026-01-02T09:00:00Z",
        ...entry,
      },
    ]);

    expect(await screen.findByTestId("ledger-entry")).toHaveTextContent(
      expectedText,
      { exact: false },
    );
  });

  test("an empty ledger offers Buy credit", async () => {
    await renderActivity([]);

    expect(await screen.findByText("No activity yet")).toBeOnTheScreen();
    expect(screen.getByText("Buy credit")).toBeOnTheScreen();
  });
});

describe("Rates", () => {
  function serveRates() {
    const sms = { minCents: 5, maxCents: 5 };
    fakeServer.onRequest("get", "/rates", {
      items: [
        { region: "AU", landline: null, mobile: sms, sms },
        {
          region: "GB",
          landline: { minCents: 0, maxCents: 0 },
          mobile: { minCents: 3, maxCents: 9 },
          sms,
        },
      ],
    });
  }

  test("a search shows one country's prices", async () => {
    serveRates();
    await renderScreen(<RatesScreen />, { services });
    await screen.findByText("Australia");

    await enterText("Search by country or code", "+44");

    expect(screen.getByText("Free")).toBeOnTheScreen();
    expect(screen.getByText("$0.03–$0.09")).toBeOnTheScreen();
    expect(screen.queryByText("Australia")).toBeNull();
  });

  test("a failed load can be retried", async () => {
    fakeServer.onRequest("get", "/rates", new ApiError("server_busy", "Busy"));
    await renderScreen(<RatesScreen />, { services });
    await screen.findByText("Retry");
    serveRates();

    await pressButton("Retry");

    expect(await screen.findByText("Australia")).toBeOnTheScreen();
  });
});
