import { expect } from "@playwright/test";

import { createFriendship, signInDemoUser } from "../harness/api";
import {
  type CallDevice,
  expectAudible,
  expectInaudible,
  pressButton,
  test,
} from "./fixtures";

async function startCall(caller: CallDevice, callee: CallDevice) {
  await createFriendship(caller.session, callee.session);
  await pressButton(caller, "New call");
  await pressButton(caller, new RegExp(`^${callee.session.user.displayName}`));
}

test("two users hear each other until one mutes or hangs up", async ({
  openCallDevice,
}) => {
  const [ana, kenji] = await Promise.all([
    openCallDevice("Ana", 440),
    openCallDevice("Kenji", 1000),
  ]);

  await startCall(ana, kenji);
  await pressButton(kenji, "Answer");
  await expectAudible(ana, kenji);
  await expectAudible(kenji, ana);

  await pressButton(ana, "Mute");
  await expect(
    kenji.page.getByRole("img", { name: "Ana, Muted" }),
  ).toBeVisible();
  await expectInaudible(ana, kenji);
  await expectAudible(kenji, ana);

  await pressButton(kenji, "End");
  await expectInaudible(kenji, ana);
  await expect(ana.page.getByText(/^Voice · \d+ (sec|min)$/)).toBeVisible();
});

test("a call survives a restart of either app", async ({ openCallDevice }) => {
  const [ana, kenji] = await Promise.all([
    openCallDevice("Ana", 440),
    openCallDevice("Kenji", 1000),
  ]);
  await startCall(ana, kenji);
  await pressButton(kenji, "Answer");
  await expectAudible(ana, kenji);

  await kenji.page.reload();
  await expectAudible(ana, kenji);

  await ana.page.reload();
  await expectAudible(kenji, ana);
});

test("the demo user answers and stays connected", async ({ openApp }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/calls",
  });

  await page.getByRole("button", { name: "Call Robin Hale" }).click();

  // Without the web process's heartbeat, the status would be "Reconnecting" by now.
  await expect(page.getByRole("timer")).toHaveText(/0:(0[6-9]|[1-5]\d)/);
  await expect(page.getByText("Free call")).toBeVisible();
  await page.getByRole("button", { name: "End" }).click();
});
