import { expect } from "@playwright/test";

import { createFriendship } from "../harness/api";
import {
  connectCall,
  expectInaudible,
  expectMutuallyAudible,
  inviteUser,
  pressButton,
  test,
} from "./fixtures";

const USERS = Object.entries({ Ana: 440, Kenji: 1000, Leila: 1700 });

test("three people hear each other, and a fourth cannot be added", async ({
  openCallDevice,
}) => {
  const [ana, kenji, leila] = await Promise.all(
    USERS.map((user) => openCallDevice(...user)),
  );
  await createFriendship(ana.session, leila.session);
  await connectCall(ana, kenji);

  await pressButton(ana, "Add person");
  await pressButton(ana, /^Leila/);
  await pressButton(leila, "Answer");
  await expectMutuallyAudible(ana, kenji, leila);

  await pressButton(ana, "Add person");
  await expect(ana.page.getByText("Calls allow up to 3 people")).toBeVisible();
});

test("hold and answer silences the first call until the second ends", async ({
  openCallDevice,
}) => {
  const [ana, kenji, leila] = await Promise.all(
    USERS.map((user) => openCallDevice(...user)),
  );
  await connectCall(ana, kenji);

  await inviteUser(leila.session, ana.session);
  await pressButton(ana, "Hold and answer");
  await expect(
    kenji.page.getByRole("img", { name: "Ana, On hold" }),
  ).toBeVisible();
  await expectMutuallyAudible(ana, leila);
  await expectInaudible(ana, kenji);
  await expectInaudible(kenji, ana);

  await pressButton(leila, "End");
  await expectMutuallyAudible(ana, kenji);
});
