import { storeBillingModule } from "../../../modules/store-billing";
import { nativeBilling } from "./nativeBilling";

jest.mock("../../../modules/store-billing", () => ({
  storeBillingModule: { addListener: jest.fn(), finishPurchase: jest.fn() },
}));

test("a purchase is finished by its transaction id", async () => {
  await nativeBilling.finishPurchase({
    store: "app_store",
    receipt: "jws",
    transactionId: "42",
  });

  expect(storeBillingModule.finishPurchase).toHaveBeenCalledWith("42");
});

test("unsubscribing removes the native listener", () => {
  const subscription = { remove: jest.fn() };
  storeBillingModule.addListener.mockReturnValue(subscription);
  const unsubscribe = nativeBilling.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
