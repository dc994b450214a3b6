import { expect } from "@playwright/test";

import { createUser, emitEvent } from "../harness/api";
import { disableToastTimeout } from "../harness/disableToastTimeout";
import { test } from "../harness/fixtures";
import { inviteUser } from "./fixtures";

/** Opens Sam's app on a 320×640 screen, in a call with Ana and Kenji. */
async function joinConference(openApp) {
  const [sam, ana, kenji] = await Promise.all(
    ["Sam", "Ana", "Kenji"].map(createUser),
  );
  const page = await openApp({
    session: sam,
    devSettings: { callMedia: "fake" },
  });
  await page.setViewportSize({ width: 320, height: 640 });
  const callId = await inviteUser(ana, sam);
  await page.getByRole("button", { name: "Answer" }).click();
  await page.getByText("Free call").waitFor();
  await inviteUser(ana, kenji, { callId });
  await emitEvent(kenji, "call:answer", { callId });
  await page.getByRole("img", { name: "Kenji", exact: true }).waitFor();
  return { page, callId, sam, kenji };
}

test("a toast does not cover the self view", async ({ openApp }) => {
  const { page, callId, kenji } = await joinConference(openApp);
  await disableToastTimeout(page);

  await emitEvent(kenji, "call:end", { callId });

  const toastBox = await page
    .getByRole("alert")
    .filter({ hasText: "Kenji left the call" })
    .boundingBox();
  const selfViewBox = await page
    .getByRole("img", { name: "You" })
    .boundingBox();
  expect(selfViewBox.y).toBeGreaterThan(toastBox.y + toastBox.height);
});

test("a waiting call moves a small screen's conference into one row with avatars", async ({
  openApp,
}) => {
  const { page, sam } = await joinConference(openApp);
  const getTile = (name: string) =>
    page.getByRole("img", { name, exact: true });

  await inviteUser(await createUser("Leila"), sam);

  await expect(async () => {
    const peerBox = await getTile("Ana").boundingBox();
    expect(await getTile("You").boundingBox()).toMatchObject({ y: peerBox.y });
  }).toPass();
  await expect(getTile("You").locator("img")).toBeAttached();
});
