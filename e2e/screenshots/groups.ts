import { expect } from "@playwright/test";

import {
  createFriendship,
  createUser,
  requestApi,
  signInDemoUser,
} from "../harness/api";
import { test } from "../harness/fixtures";
import { pauseRequests } from "../harness/pauseRequests";
import { getButton, openConversation } from "../messages/conversationPage";

const LONG_TITLE =
  "Neighbours of Rua das Flores, building committee and friends";

test("group-new", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/conversations/new-group",
  });
  for (const name of ["Ana", "Kenji", "Dewi"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await page.getByRole("button", { name: t("groups:new.submit") }).click();
  await captureScreen(page, "group-new-invalid");

  await page.getByLabel(t("groups:name.label")).fill("Lisbon trip");
  await captureScreen(page, "group-new");

  await getButton(page, t("back")).click();
  await captureScreen(page, "group-new-discard");
});

test("group-info", async ({ openApp, captureScreen, t }) => {
  const session = await signInDemoUser("sam");
  const { items } = await requestApi("get", "/conversations", { session });
  const { id } = items.find(({ title }) => title === "Sunday lunch");
  const page = await openApp({ session, path: `/conversations/${id}/info` });
  await page.getByText("@sam").waitFor();
  await captureScreen(page, "group-info");

  await page.getByRole("button", { name: t("groups:members.add") }).click();
  await page.getByRole("checkbox").first().click();
  await captureScreen(page, "group-add-members");

  await page.getByRole("button", { name: t("back") }).click();
  await page.getByLabel(t("groups:members.search")).fill("Zoe");
  await captureScreen(page, "group-members-no-results");

  await page.getByLabel(t("groups:members.search")).fill("k");
  await page.getByText("@kenji").click();
  await getButton(page, t("groups:menu.remove")).waitFor();
  await captureScreen(page, "group-member-menu");

  await getButton(page, t("groups:menu.remove")).click();
  await page.getByText(t("groups:removal.message")).waitFor();
  await captureScreen(page, "group-member-removal");
});

test("group-states", async ({ openApp, captureScreen, t }) => {
  const session = await createUser("Noor Rahman");
  const page = await openApp({ session, path: "/conversations/new-group" });
  const pressButton = (key) => getButton(page, t(key)).click();
  await page.getByText(t("groups:picker.noFriends")).waitFor();
  await captureScreen(page, "group-new-empty");

  await createFriendship(
    session,
    await createUser("Maria Fernanda Albuquerque Vasconcelos"),
  );
  await page.getByRole("checkbox").click();
  await page.getByLabel(t("groups:name.label")).fill("Neighbours");
  const resumeCreation = await pauseRequests(page, /\/conversations$/);
  await pressButton("groups:new.submit");
  await captureScreen(page, "group-new-submitting");

  resumeCreation();
  await page.getByRole("heading", { name: "Neighbours" }).click();
  await pressButton("groups:rename");
  const titleField = page.getByLabel(t("groups:name.label"), { exact: true });
  await expect(titleField).toBeFocused();
  await titleField.fill(LONG_TITLE);
  await captureScreen(page, "group-rename");

  await pressButton("save");
  await pressButton("groups:leave.label");
  await captureScreen(page, "group-leave");

  await pressButton("groups:leave.confirm");
  await page.getByText(t("groups:info.notMember")).waitFor();
  await captureScreen(page, "group-left");

  await pressButton("back");
  await page.getByText(t("conversations:detail.readOnly")).waitFor();
  await captureScreen(page, "group-read-only");
});

test("group-members-states", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ session: await signInDemoUser("sam") });
  const membersPattern = /\/members$/;
  await page.route(membersPattern, (route) => route.abort());
  const resumeMembers = await pauseRequests(page, membersPattern);
  await openConversation(page, "Sunday lunch");
  await page.getByRole("heading", { name: "Sunday lunch" }).click();
  await page.getByLabel(t("groups:members.search")).waitFor();
  await captureScreen(page, "group-members-loading");

  resumeMembers();
  await getButton(page, t("retry")).waitFor();
  await captureScreen(page, "group-members-error");

  await pauseRequests(page, membersPattern);
  await getButton(page, t("groups:members.add")).click();
  await page.getByRole("checkbox").first().click();
  await getButton(page, t("groups:members.submit")).click();
  await captureScreen(page, "group-add-members-submitting");
});
