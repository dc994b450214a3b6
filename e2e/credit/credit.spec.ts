import { expect, type Page } from "@playwright/test";

import { createUser, requestApi } from "../harness/api";
import { test } from "../harness/fixtures";
import { addCredit } from "./addCredit";

// The fake carrier sends no delivery report for this number, so its SMS stay "sent".
const UNREPORTED_PHONE = "+12025550182";

async function buyMiddlePack(page: Page, testCard: RegExp) {
  await page.getByRole("button", { name: "Buy credit" }).click();
  await page.getByRole("radio", { name: /^\$9\.99/ }).click();
  await page.getByRole("button", { name: "Buy for $9.99" }).click();
  await page.getByRole("radio", { name: testCard }).click();
  await page.getByRole("button", { name: "Pay $9.99" }).click();
}

test("buying the middle pack with a test card adds 9.99", async ({
  openApp,
}) => {
  const session = await createUser("Farah Aziz");
  const page = await openApp({ session, path: "/me" });
  await expect(page.getByTestId("credit-card")).toContainText("$0.00");

  await buyMiddlePack(page, /4242/);
  await page.getByRole("button", { name: "Done" }).click();

  await expect(page.getByTestId("credit-card")).toContainText("$9.99");
  expect(await requestApi("get", "/credit/entries", { session })).toMatchObject(
    {
      items: [{ reason: "purchase", amountCents: 999 }],
    },
  );
});

test("a payment whose receipt was never sent is credited at the next launch", async ({
  openApp,
}) => {
  const page = await openApp({ session: await createUser("Gil"), path: "/me" });
  await buyMiddlePack(page, /without telling the app/);
  await page.getByText("Your payment is pending").waitFor();

  await page.reload();

  await expect(page.getByTestId("credit-card")).toContainText("$9.99");
});

test("a 200-character SMS costs two segments and reaches sent", async ({
  openApp,
}) => {
  const session = await createUser("Hana Sato");
  await addCredit(session, "credit_499");
  const { smsCents } = await requestApi(
    "get",
    `/rates/quote?phone=${encodeURIComponent(UNREPORTED_PHONE)}`,
    { session },
  );
  const page = await openApp({ session, path: "/calls?segment=keypad" });
  await page
    .getByRole("textbox", { name: "Phone number" })
    .fill(UNREPORTED_PHONE);
  await page.getByRole("button", { name: "Send SMS" }).click();

  await page
    .getByRole("textbox", { name: "Text message" })
    .fill("x".repeat(200));
  await expect(page.getByText(/^2 segments/)).toBeVisible();
  await page.getByRole("button", { name: "Send SMS" }).click();

  const expectedBalance = ((499 - 2 * smsCents) / 100).toFixed(2);
  await expect(page.getByText(`Balance $${expectedBalance}`)).toBeVisible();
  await expect(page.getByTestId("sms").getByText(/^Sent /)).toBeVisible();
});

test("dialing a paid mobile number with no credit is blocked by a prompt to buy", async ({
  openApp,
}) => {
  const session = await createUser("Ivan Petrov");
  const page = await openApp({ session, path: "/calls" });
  await page.getByRole("tab", { name: "Keypad" }).click();
  await page
    .getByRole("textbox", { name: "Phone number" })
    .fill("+61491570159");
  await page.getByText("$0.06 a minute").waitFor();

  await page.getByRole("button", { name: "Call", exact: true }).click();

  await expect(page.getByText("Not enough credit")).toBeVisible();
  await expect(page.getByRole("button", { name: "Buy credit" })).toBeVisible();
  expect((await requestApi("get", "/calls", { session })).items).toEqual([]);
});

test("an SMS draft survives a restart", async ({ openApp }) => {
  const page = await openApp({
    session: await createUser("Jo"),
    path: "/sms/61491570159",
  });
  const input = page.getByRole("textbox", { name: "Text message" });
  await input.fill("See you at six");
  await page.getByRole("button", { name: "Send SMS" }).click();
  await page.getByRole("button", { name: "Buy credit" }).click();
  await page.getByRole("button", { name: "Buy for $9.99" }).waitFor();

  await page.reload();

  await expect(input).toHaveValue("See you at six");
});
