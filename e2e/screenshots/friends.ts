import { randomUUID } from "node:crypto";

import { createFriendship, createUser, requestApi } from "../harness/api";
import { deferFailure } from "../harness/deferFailure";
import { disableToastTimeout } from "../harness/disableToastTimeout";
import { test } from "../harness/fixtures";

const LONG_NAME = "Maria Fernanda Albuquerque Vasconcelos";

function sendFriendRequest(sender, recipient) {
  return requestApi("put", `/friends/${recipient.user.id}`, {
    session: sender,
  });
}

test("friends", async ({ openApp, captureScreen, t }) => {
  const session = await createUser("Noor Rahman");
  const page = await openApp({ session });
  await page.getByText(t("conversations:list.emptyTitle")).waitFor();
  await page
    .getByRole("tab", { name: t("conversations:segments.friends") })
    .click();
  await page.getByText(t("friends:list.emptyTitle")).waitFor();
  await captureScreen(page, "friends-empty");

  await sendFriendRequest(await createUser("Hana Sato"), session);
  await sendFriendRequest(await createUser(LONG_NAME), session);
  await createFriendship(session, await createUser("Tomás Vidal"));
  await createFriendship(session, await createUser("ليلى كريمي"));
  await sendFriendRequest(session, await createUser("Nguyễn Đức"));
  await page.getByText("Nguyễn Đức").waitFor();
  await captureScreen(page, "friends-list");

  await page.getByRole("searchbox").fill("Atlantis");
  await captureScreen(page, "friends-no-results");

  await page.getByRole("searchbox").clear();
  await disableToastTimeout(page);
  await page.context().setOffline(true);
  await page
    .getByLabel(t("friends:list.acceptLabel", { name: "Hana Sato" }))
    .click();
  await page.getByText(t("errors:offline")).waitFor();
  await captureScreen(page, "friends-offline");
});

test("friends-states", async ({ openApp, captureScreen, t }) => {
  const { preparePage, failRequests } = deferFailure("/friends");
  const page = await openApp({
    session: await createUser("Noor Rahman"),
    preparePage,
  });
  await page.getByText(t("conversations:list.emptyTitle")).waitFor();
  await page
    .getByRole("tab", { name: t("conversations:segments.friends") })
    .click();
  await page.getByRole("progressbar").waitFor();
  await captureScreen(page, "friends-loading");

  failRequests();
  await page.getByRole("button", { name: t("retry") }).waitFor();
  await captureScreen(page, "friends-error");
});

test("user-profile", async ({ openApp, captureScreen, t }) => {
  const session = await createUser("Noor Rahman");
  const peer = await createUser("Inês Duarte");
  const mutualFriend = await createUser("Yusuf Demir");
  await createFriendship(session, mutualFriend);
  await createFriendship(peer, mutualFriend);
  const page = await openApp({ session, path: `/users/${peer.user.id}` });
  const getButton = (key) =>
    page.getByRole("button", { name: t(key), exact: true });
  await getButton("friends:addFriend").waitFor();
  await captureScreen(page, "user-profile");

  await sendFriendRequest(peer, session);
  await getButton("accept").waitFor();
  await captureScreen(page, "user-profile-request");

  await getButton("accept").click();
  await getButton("friends:removeFriend.label").waitFor();
  await captureScreen(page, "user-profile-friend");

  await getButton("friends:block.label").click();
  await captureScreen(page, "user-profile-confirmation");

  await getButton("friends:block.confirm").click();
  await getButton("friends:unblock").waitFor();
  await captureScreen(page, "user-profile-blocked");

  await disableToastTimeout(page);
  await page.context().setOffline(true);
  await getButton("friends:unblock").click();
  await page.getByText(t("errors:offline")).waitFor();
  await captureScreen(page, "user-profile-offline");
});

test("user-profile-states", async ({ openApp, captureScreen, t }) => {
  const path = `/users/${(await createUser(LONG_NAME)).user.id}`;
  const { preparePage, failRequests } = deferFailure(path);
  const page = await openApp({
    session: await createUser("Noor Rahman"),
    path,
    preparePage,
  });
  await page.getByRole("progressbar").waitFor();
  await captureScreen(page, "user-profile-loading");

  failRequests();
  await page.getByRole("button", { name: t("retry") }).waitFor();
  await captureScreen(page, "user-profile-error");

  await page.unrouteAll();
  await page.reload();
  await page.getByText(LONG_NAME).waitFor();
  await captureScreen(page, "user-profile-long-name");

  await page.getByRole("button", { name: t("friends:addFriend") }).click();
  await page.getByText(t("friends:requestSent")).waitFor();
  await captureScreen(page, "user-profile-request-sent");

  await page.goto(`/users/${randomUUID()}`);
  await page.getByText(t("friends:profile.notFoundTitle")).waitFor();
  await captureScreen(page, "user-profile-not-found");
});
