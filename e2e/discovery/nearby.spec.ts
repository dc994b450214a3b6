import { expect } from "@playwright/test";

import { createUser } from "../harness/api";
import { test } from "../harness/fixtures";

test("Nearby explains a denied location permission and offers the settings", async ({
  openApp,
}) => {
  const page = await openApp({
    session: await createUser("Hana Sato"),
    path: "/discover",
    devSettings: { permissions: { location: "denied" } },
  });

  await page.getByRole("button", { name: "Nearby" }).click();

  await expect(
    page.getByText("Nearby needs your approximate location"),
  ).toBeVisible();
  await expect(
    page.getByRole("button", { name: "Open settings" }),
  ).toBeVisible();
});
