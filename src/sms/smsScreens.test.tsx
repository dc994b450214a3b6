import { act, screen, waitFor } from "@testing-library/react-native";

import { ApiError } from "../api/ApiError";
import { queryClient } from "../api/queryClient";
import { useBuyCreditStore } from "../credit/purchase/buyCreditStore";
import {
  MOBILE_PHONE,
  MUM,
  serveQuote,
  startCreditSession,
} from "../credit/testing/creditFixtures";
import { fakeServer } from "../testing/fakeServer";
import { enterText, pressButton } from "../testing/interactions";
import { renderScreen } from "../testing/renderScreen";
import { startSmsDrafts } from "./composer/smsDraftStore";
import { NewSmsScreen } from "./NewSmsScreen";
import { SmsThreadRow } from "./SmsThreadRow";
import { SmsThreadScreen } from "./thread/SmsThreadScreen";

const THREAD_PATH = "/sms/61491570157";

let services;
let storedRecords;
let stopSmsDrafts;

function storeRecord(overrides = {}) {
  const record = {
    id: `sms-${storedRecords.length}`,
    to: MOBILE_PHONE,
    body: "hi",
    segments: 1,
    costCents: 5,
    status: "sent",
    createdAt: "2026-01-02T09:00:00Z",
    ...overrides,
  };
  storedRecords.unshift(record);
  return record;
}

function acceptSms() {
  fakeServer.onRequest("post", "/sms", ({ body }) => storeRecord(body));
}

function refuseSms(code) {
  fakeServer.onRequest("post", "/sms", new ApiError(code, "Refused"));
}

function listSendRequests() {
  return fakeServer.getRequests("post", "/sms").map(({ body }) => body);
}

function getInput() {
  return screen.getByLabelText("Text message", { includeHiddenElements: true });
}

async function renderThread(text = "") {
  await renderScreen(<SmsThreadScreen />, {
    services,
    params: { digits: MOBILE_PHONE.slice(1) },
  });
  await screen.findByText(/a segment$/);
  await enterText("Text message", text);
}

beforeEach(async () => {
  services = await startCreditSession({ addressBookEntries: [MUM] });
  stopSmsDrafts = startSmsDrafts();
  storedRecords = [];
  fakeServer.onRequest("get", "/sms", () => ({ items: storedRecords }));
  acceptSms();
});

afterEach(() => act(async () => stopSmsDrafts()));

describe("composer", () => {
  test("shows the segments, cost and balance while typing", async () => {
    await renderThread("x".repeat(200));

    expect(screen.getByText("2 segments · $0.10")).toBeOnTheScreen();
    expect(screen.getByText("106 left · Balance $8.43")).toBeOnTheScreen();
  });

  test("one tap replaces the punctuation that added a segment", async () => {
    await renderThread(`It’s ${"x".repeat(80)}`);
    await screen.findByText("2 segments · $0.10");

    await pressButton("Use plain punctuation");

    expect(screen.getByText("1 segment · $0.05")).toBeOnTheScreen();
  });

  test("names an irreplaceable character, and offers no replacement", async () => {
    await renderThread("It’s fine 👍");

    expect(screen.getByText(/^The character 👍/)).toBeOnTheScreen();
    expect(screen.queryByText("Use plain punctuation")).toBeNull();
  });

  test("an eleventh segment cannot be sent", async () => {
    await renderThread("x".repeat(1531));

    expect(screen.getByText(/up to 10 segments/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send SMS" })).toBeDisabled();
  });

  test("a text over the limit shows no remaining character count", async () => {
    await renderThread("x".repeat(1531));

    expect(screen.queryByText(/\d+ left/)).toBeNull();
  });

  test("sending is disabled offline", async () => {
    await renderThread("hi");

    await act(async () => fakeServer.setReachable(false));

    expect(await screen.findByText("Offline")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send SMS" })).toBeDisabled();
  });
});

describe("sending", () => {
  test("a sent SMS moves from the composer to the thread", async () => {
    await renderThread(" See you soon ");

    await pressButton("Send SMS");

    expect(await screen.findByTestId("sms")).toHaveTextContent(
      /^See you soonSent .* · \$0\.05$/,
    );
    expect(getInput()).toHaveDisplayValue("");
  });

  test("too little credit leads to Buy credit and keeps the draft", async () => {
    refuseSms("insufficient_credit");
    await renderThread("hi");

    await pressButton("Send SMS");
    await pressButton("Buy credit");

    await waitFor(() => expect(useBuyCreditStore.getState().isOpen).toBe(true));
    expect(getInput()).toHaveDisplayValue("hi");
  });

  test("a changed price is charged only after the user accepts it", async () => {
    await renderThread("hi");
    refuseSms("price_changed");
    serveQuote({ smsCents: 8 });
    await pressButton("Send SMS");
    await screen.findByText("The price has changed");
    acceptSms();

    await pressButton("Send for $0.08");

    await waitFor(() =>
      expect(listSendRequests()).toMatchObject([
        { expectedCostCents: 5 },
        { expectedCostCents: 8 },
      ]),
    );
  });

  test("a landline gets a warning first", async () => {
    serveQuote({ lineType: "landline" });
    await renderThread("hi");

    await pressButton("Send SMS");

    expect(await screen.findByText("This is a landline")).toBeOnTheScreen();
    expect(listSendRequests()).toEqual([]);
  });

  describe("after a request with an unknown result", () => {
    beforeEach(async () => {
      refuseSms("internal_error");
      await renderThread("hi");
      await pressButton("Send SMS");
      await screen.findByText(/ran into a problem/);
    });

    test("sending again uses the same id", async () => {
      acceptSms();
      await waitFor(() =>
        expect(screen.getByRole("button", { name: "Send SMS" })).toBeEnabled(),
      );

      await pressButton("Send SMS");
      await screen.findByTestId("sms");

      const [firstRequest, secondRequest] = listSendRequests();
      expect(secondRequest.id).toBe(firstRequest.id);
    });

    test("the draft is cleared if the server had received it", async () => {
      storeRecord(listSendRequests()[0]);

      await act(() => queryClient.invalidateQueries({ queryKey: ["account"] }));

      await waitFor(() => expect(getInput()).toHaveDisplayValue(""));
    });
  });
});

describe("thread", () => {
  test("says where replies go", async () => {
    await renderThread();

    expect(screen.getByText(/your phone’s own SMS app/)).toBeOnTheScreen();
  });

  test("a refunded SMS can be sent again without losing the draft", async () => {
    storeRecord({ body: "Landed", status: "failed" });
    await renderThread("Another text");
    await screen.findByText("Not delivered · $0.05 refunded");

    await pressButton("Try again");
    await pressButton("Send for $0.05");

    await waitFor(() => expect(screen.getAllByText("Landed")).toHaveLength(2));
    expect(getInput()).toHaveDisplayValue("Another text");
  });

  test("offers the free chat when the contact uses Linnet", async () => {
    fakeServer.onRequest("post", "/contacts/matches", {
      items: [{ index: 0, user: { id: "mum" } }],
    });

    await renderThread();

    expect(await screen.findByText("Chat for free")).toBeOnTheScreen();
  });

  test("opens from its row on Chats", async () => {
    const { getPathname } = await renderScreen(
      <SmsThreadRow latestRecord={storeRecord()} />,
      { services },
    );

    await pressButton(/^Mum, SMS, Sent, hi/);

    expect(getPathname()).toBe(THREAD_PATH);
  });
});

describe("recipient", () => {
  test("a typed number shows its country and price", async () => {
    await renderScreen(<NewSmsScreen />, { services });

    await enterText("Phone number", "011 61 491 570 157");

    expect(await screen.findByText("+61 491 570 157")).toBeOnTheScreen();
    expect(
      screen.getByText("🇦🇺 Australia · Mobile · $0.05 a segment"),
    ).toBeOnTheScreen();
  });

  test("a premium number is refused", async () => {
    fakeServer.onRequest(
      "get",
      "/rates/quote",
      new ApiError("premium_number", "Refused"),
    );
    const { getPathname } = await renderScreen(<NewSmsScreen />, { services });
    await enterText("Phone number", MOBILE_PHONE);
    await screen.findByText(/^Premium-rate numbers/);

    await pressButton("Write SMS");

    expect(getPathname()).not.toBe(THREAD_PATH);
  });

  test("a picked contact opens its thread", async () => {
    const { getPathname } = await renderScreen(<NewSmsScreen />, { services });

    await pressButton("Choose a contact");
    await pressButton(/^Mum/);

    expect(getPathname()).toBe(THREAD_PATH);
  });
});
