import { expect } from "@playwright/test";

import { createFriendship, signInDemoUser } from "../harness/api";
import {
  connectCall,
  expectMutuallyAudible,
  expectAudible,
  expectInaudible,
  pressButton,
  test,
} from "./fixtures";

test("two users hear each other until one mutes or hangs up", async ({
  openCallDevice,
}) => {
  const [ana, kenji] = await Promise.all([
    openCallDevice("Ana", 440),
    openCallDevice("Kenji", 1000),
  ]);

  await createFriendship(ana.session, kenji.session);
  await ana.page.goto(`/users/${kenji.session.user.id}`);
  await pressButton(ana, "Call");
  await pressButton(kenji, "Answer");
  await expectMutuallyAudible(ana, kenji);

  await pressButton(ana, "Mute");
  await expect(
    kenji.page.getByRole("img", { name: "Ana, Muted" }),
  ).toBeVisible();
  await expectInaudible(ana, kenji);
  await expectAudible(kenji, ana);

  await pressButton(kenji, "End");
  await expectInaudible(kenji, ana);
  await expect(kenji.page.getByText(/^Voice · \d+ (sec|min)$/)).toBeVisible();
});

test("a call survives a restart of either app", async ({ openCallDevice }) => {
  const [ana, kenji] = await Promise.all([
    openCallDevice("Ana", 440),
    openCallDevice("Kenji", 1000),
  ]);
  await connectCall(ana, kenji);

  await ana.page.goto("about:blank");
  await expect(
    kenji.page.getByRole("img", { name: "Ana, Reconnecting" }),
  ).toBeVisible();
  await ana.page.goto("/calls");
  await expect(kenji.page.getByText("Free call")).toBeVisible();
  await expectMutuallyAudible(ana, kenji);

  await kenji.page.reload();
  await expectAudible(ana, kenji);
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
