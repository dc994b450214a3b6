import { expect } from "@playwright/test";

import { createChannel, createPost } from "../channels/channelApi";
import { createUser, requestApi, signInDemoUser } from "../harness/api";
import { deferFailure } from "../harness/deferFailure";
import { test } from "../harness/fixtures";
import { pauseRequests } from "../harness/pauseRequests";
import { createPhoto } from "../media/mediaFixtures";

test("channels", async ({ openApp, captureScreen, t, language }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/channels",
  });
  const pressButton = (key: string) =>
    page
      .getByRole("button", { name: t(key), exact: true })
      .click({ position: { x: 20, y: 20 } });
  await page.getByText("The ridge path").waitFor();
  await captureScreen(page, "channels");

  await page.getByRole("link", { name: "Trail Notes" }).first().click();
  await captureScreen(page, "channel");
  await pressButton("channels:link.open");
  await captureScreen(page, "channel-link");
  await pressButton("common:close");
  await pressButton("common:back");

  await page.getByRole("tab", { name: t("shell:tabs.discover") }).click();
  await page.getByText(t("channels:trending.channels")).waitFor();
  await captureScreen(page, "channels-trending");
  await pressButton("common:search");
  await page.getByRole("searchbox").fill("or");
  await page
    .getByRole("heading", { name: t("channels:title"), exact: true })
    .waitFor();
  await captureScreen(page, "channels-search");

  await page.route("**/c/*", async (route) =>
    route.fulfill({
      response: await route.fetch({ headers: { "Accept-Language": language } }),
    }),
  );
  await page.goto(`${process.env.E2E_SERVER_URL}/c/trail_notes`);
  await captureScreen(page, "channel-public-page");

  await page.goto(`${process.env.E2E_SERVER_URL}/c/no_such_channel`);
  await captureScreen(page, "channel-public-not-found");
});

test("channels-new-posts", async ({ openApp, captureScreen, t }) => {
  const [owner, session] = await Promise.all(
    ["Maria Fernanda", "Ines Duarte"].map(createUser),
  );
  const channel = await createChannel(owner, "Harbour Times");
  await requestApi("put", `/channels/${channel.id}/follow`, { session });
  for (let index = 1; index <= 10; index++) {
    await createPost(
      owner,
      channel.id,
      `The ferry from pier ${index} is on time.`,
    );
  }
  const page = await openApp({ session, path: "/channels" });
  const newestPost = page.getByText("pier 10");
  await newestPost.hover();
  await page.mouse.wheel(0, 420);
  await expect(newestPost).not.toBeInViewport();

  for (const body of ["Fog in the harbour.", "All ferries are delayed."]) {
    await createPost(owner, channel.id, body);
  }
  await page.getByText(t("channels:post.newCount", { count: 2 })).waitFor();
  await captureScreen(page, "channels-new-posts");
});

test("channel-submitting", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await createUser("Maria Fernanda"),
    path: "/new-channel",
  });
  await page
    .getByRole("textbox", { name: t("channels:form.name") })
    .fill("Harbour Bees");
  await page.getByText(t("channels:form.slugAvailable")).waitFor();
  await pauseRequests(page, /\/channels$/);
  await page.getByRole("button", { name: t("channels:form.submit") }).click();
  await captureScreen(page, "channel-submitting");
});

test("channel-owner", async ({ openApp, captureScreen, t }) => {
  const owner = await createUser("Maria Fernanda");
  const page = await openApp({ session: owner, path: "/channels" });
  const pressButton = (key: string) =>
    page.getByRole("button", { name: t(key), exact: true }).click();
  await page.getByText(t("channels:empty.title")).waitFor();
  await captureScreen(page, "channels-empty");

  await pressButton("channels:create");
  await page
    .getByRole("textbox", { name: t("channels:form.name") })
    .fill("Trail Notes");
  await page.getByText(t("channels:form.errors.slugTaken")).waitFor();
  await captureScreen(page, "channel-new");
  await pressButton("common:back");
  await pressButton("common:discard.confirm");

  const channel = await createChannel(
    owner,
    "The Lower Harbour Allotment and Beekeeping Society",
    "Seeds, swarms and shed rotas.",
  );
  await page.getByRole("button", { name: channel.name }).click();
  await page.getByText(t("channels:noPosts.ownerMessage")).waitFor();
  await captureScreen(page, "channel-empty");
  await pressButton("channels:form.editTitle");
  await captureScreen(page, "channel-edit");
  await pressButton("media:avatar.add");
  await captureScreen(page, "channel-photo-menu");
  await page.mouse.click(200, 10);
  await pressButton("channels:form.delete");
  await captureScreen(page, "channel-delete");
  await pressButton("common:cancel");
  await pressButton("common:back");

  await pressButton("channels:post.new");
  await pressButton("channels:editor.addMedia");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton("media:sources.library");
  await (await fileChooser).setFiles(createPhoto());
  const removeButton = page.getByLabel(
    t("media:attachments.remove", { name: t("media:kinds.image") }),
  );
  await removeButton.waitFor();
  await captureScreen(page, "channel-post-photo");
  await deferFailure("/media").preparePage(page);
  await pressButton("channels:editor.submit");
  await captureScreen(page, "channel-post-uploading");
  await pressButton("media:cancelUpload");
  await removeButton.click();
  await pressButton("common:back");

  await createPost(
    owner,
    channel.id,
    `Minutes: https://example.com/minutes_may\n\n${"The bees are well and the shed is not. ".repeat(20)}`,
  );
  await page.getByText(t("channels:post.readMore")).last().waitFor();
  await pressButton("channels:post.options");
  await pressButton("channels:post.delete");
  await page.getByText(t("channels:post.deleteMessage")).waitFor();
  await captureScreen(page, "channel-post-delete");
  await pressButton("common:cancel");

  await page.context().setOffline(true);
  await pressButton("channels:post.options");
  await captureScreen(page, "channel-post-menu");
  await pressButton("channels:post.edit");
  await page
    .getByRole("textbox", { name: t("channels:editor.label") })
    .fill("Honey is ready. Bring your own jar on Saturday.");
  await captureScreen(page, "channel-post-editor");
  await pressButton("common:save");
  await page.getByText(t("errors:offline")).waitFor();
  await captureScreen(page, "channel-post-offline");
});

test("channel-visitor", async ({ openApp, captureScreen, t }) => {
  const { preparePage, failRequests } = deferFailure(
    "/channels/by-slug/trail_notes",
  );
  const page = await openApp({
    session: await createUser("Ines Duarte"),
    path: "/c/trail_notes",
    preparePage,
  });
  await page.getByRole("button", { name: t("common:back") }).waitFor();
  await captureScreen(page, "channel-loading");

  failRequests();
  await page.getByRole("button", { name: t("common:retry") }).waitFor();
  await captureScreen(page, "channel-error");

  await page.unrouteAll();
  await page.getByRole("button", { name: t("common:retry") }).click();
  await page.getByText("The ridge path").waitFor();
  await captureScreen(page, "channel-not-followed");

  for (const key of ["channels:follow", "channels:mute"]) {
    await page.getByText(t(key), { exact: true }).click();
  }
  await page.getByText(t("channels:muted")).waitFor();
  await captureScreen(page, "channel-muted");
});

test("channel-states", async ({ openApp, captureScreen, t }) => {
  const { preparePage, failRequests } = deferFailure("/feed");
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/c/no_such_channel",
    preparePage,
  });
  await page.getByText(t("channels:notFound.title")).waitFor();
  await captureScreen(page, "channel-not-found");

  await page.getByRole("button", { name: t("common:back") }).click();
  await page.getByRole("tab", { name: t("shell:tabs.channels") }).click();
  await captureScreen(page, "channels-loading");
  failRequests();
  await page.getByRole("button", { name: t("common:retry") }).waitFor();
  await captureScreen(page, "channels-error");
});
