import { waitFor } from "@testing-library/react-native";

import { ApiError } from "../api/ApiError";
import { queryClient } from "../api/queryClient";
import { getSession } from "../auth/sessionStore";
import { fakeServer } from "../testing/fakeServer";
import { buyPack, restorePurchases } from "./purchase/purchases";
import { startCredit } from "./startCredit";
import { acceptPurchases, startCreditSession } from "./testing/creditFixtures";

let services;
let stopCredit;

beforeEach(async () => {
  services = await startCreditSession();
  stopCredit = startCredit(services);
  acceptPurchases(999);
});

afterEach(() => {
  stopCredit();
  queryClient.clear();
});

function refusePurchases(code) {
  fakeServer.onRequest("post", "/purchases", new ApiError(code, "Refused"));
}

function waitForFinishedPurchases() {
  return waitFor(async () =>
    expect(await services.billing.restore()).toEqual([]),
  );
}

test("a purchase is bound to the signed-in user", async () => {
  await buyPack(services.billing, "credit_999");

  expect(services.billing.purchase).toHaveBeenCalledWith(
    "credit_999",
    getSession().user.id,
  );
});

test.each([
  ["offline", "unconfirmed"],
  ["store_unavailable", "unconfirmed"],
  ["purchase_pending", "pending"],
])(
  "after %s a paid purchase is %s and stays unfinished",
  async (code, expected) => {
    refusePurchases(code);

    const outcome = await buyPack(services.billing, "credit_999");

    expect(outcome).toBe(expected);
    expect(await services.billing.restore()).toHaveLength(1);
  },
);

test("a payment made before the app was terminated is submitted once on connection", async () => {
  fakeServer.setReachable(false);
  services.billing.addPaidPurchase("receipt-1");

  fakeServer.setReachable(true);
  await waitForFinishedPurchases();

  expect(fakeServer.getRequests("post", "/purchases")).toMatchObject([
    { body: { store: "app_store", receipt: "receipt-1" } },
  ]);
});

test("a payment completed in the background is submitted on foreground", async () => {
  services.appLifecycle.setForeground(false);
  services.billing.addPaidPurchase("receipt-1");

  services.appLifecycle.setForeground(true);
  await waitForFinishedPurchases();

  expect(fakeServer.getRequests("post", "/purchases")).toHaveLength(1);
});

test("a refunded purchase is finished, so that it is not submitted again", async () => {
  services.billing.addPaidPurchase("receipt-1");
  refusePurchases("purchase_refunded");

  await expect(restorePurchases(services.billing)).rejects.toThrow();

  expect(await services.billing.restore()).toEqual([]);
});

test("another account's purchase is left for that account", async () => {
  services.billing.addPaidPurchase("receipt-1");
  refusePurchases("purchase_user_mismatch");

  await expect(restorePurchases(services.billing)).rejects.toThrow();

  expect(await services.billing.restore()).toHaveLength(1);
});
