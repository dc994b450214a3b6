import { createUser, signInDemoUser } from "../harness/api";
import { test } from "../harness/fixtures";

test("discover", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/discover",
  });
  await page.getByText(t("friends:list.sections.received")).waitFor();
  await captureScreen(page, "discover");
});

test("find-by-pin", async ({ openApp, captureScreen, t }) => {
  const { user: pinOwner } = await createUser("Mateo Rojas");
  const page = await openApp({
    session: await createUser("Noor Rahman"),
    path: "/discover",
  });
  await page.getByRole("button", { name: t("discovery:pin.title") }).click();
  const field = page.getByRole("textbox", { name: t("discovery:pin.label") });
  await field.waitFor();
  await captureScreen(page, "find-by-pin");

  await field.fill("K7M0");
  await captureScreen(page, "find-by-pin-invalid");

  await field.fill("ZZZZ9999");
  await page.getByText(t("discovery:pin.notFound")).waitFor();
  await captureScreen(page, "find-by-pin-not-found");

  await field.fill(pinOwner.pin);
  await page.getByText(pinOwner.displayName).waitFor();
  await captureScreen(page, "find-by-pin-result");

  await page.getByRole("button", { name: t("friends:addFriend") }).click();
  await page.getByText(t("friends:requestSent")).waitFor();
  await captureScreen(page, "find-by-pin-request-sent");

  await page.context().setOffline(true);
  await field.fill("ZZZZ8888");
  await page.getByRole("button", { name: t("retry") }).waitFor();
  await captureScreen(page, "find-by-pin-offline");
});
