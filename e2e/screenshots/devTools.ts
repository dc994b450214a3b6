import { test } from "../harness/fixtures";

test("dev-tools", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ devSettings: { isToolbarHidden: false } });
  await page.getByRole("button", { name: "Sam Okafor" }).waitFor();
  await captureScreen(page, "dev-toolbar");

  await page.getByRole("button", { name: "Dev", exact: true }).click();
  await captureScreen(page, "dev-menu");

  await page.getByRole("tab", { name: "Error" }).click();
  await captureScreen(page, "dev-menu-address-book");

  await page.getByRole("button", { name: "Sam Okafor" }).click();
  await page.getByRole("heading", { name: t("shell:tabs.chats") }).waitFor();
  await page.getByText("Kenji Mori").waitFor();
  await captureScreen(page, "dev-signed-in");
});
