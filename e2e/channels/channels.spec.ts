import { expect } from "@playwright/test";

import { createUser, generatePhone, waitForSignInCode } from "../harness/api";
import { test } from "../harness/fixtures";
import { createChannel, createPost } from "./channelApi";

test("the slug _news is rejected and my_news is accepted", async ({
  openApp,
}) => {
  const page = await openApp({
    session: await createUser("Ada"),
    path: "/channels",
  });
  await page.getByRole("button", { name: "Create", exact: true }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Daily News");

  await page.getByRole("textbox", { name: "Link" }).fill("_news");
  await expect(
    page.getByText("A link can’t start or end with an underscore."),
  ).toBeVisible();

  await page.getByRole("textbox", { name: "Link" }).fill("my_news");
  await expect(page.getByText("This link is available.")).toBeVisible();
  await page.getByRole("button", { name: "Create channel" }).click();
  await expect(page.getByRole("heading", { name: "Daily News" })).toBeVisible();
  await expect(page).toHaveURL("/c/my_news");
});

test("a follow raises the count, and a new post reaches the follower's Channels tab", async ({
  openApp,
}) => {
  const owner = await createUser("Ada");
  const channel = await createChannel(owner, "Harbour Times");
  const ownerPage = await openApp({
    session: owner,
    path: `/c/${channel.slug}`,
  });
  const page = await openApp({
    session: await createUser("Ben"),
    path: "/discover",
  });
  await page.getByRole("button", { name: "Search" }).click();
  await page.getByRole("searchbox").fill("harbour");
  await expect(page.getByText("0 followers", { exact: true })).toBeVisible();

  await page.getByRole("button", { name: "Follow Harbour Times" }).click();
  await expect(page.getByText("1 follower", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Channels" }).click();
  await expect(page.getByText("No posts yet")).toBeVisible();

  await ownerPage.getByRole("button", { name: "New post" }).click();
  await ownerPage
    .getByRole("textbox", { name: "Post text" })
    .fill("The ferry is on time");
  await ownerPage.getByRole("button", { name: "Post", exact: true }).click();
  await expect(page.getByText("The ferry is on time")).toBeVisible();
  await expect(ownerPage).toHaveURL(`/c/${channel.slug}`);
});

test("a new post does not move a reader who has scrolled", async ({
  openApp,
}) => {
  const owner = await createUser("Ada");
  const channel = await createChannel(owner, "Long Read");
  for (let index = 0; index < 25; index += 1) {
    await createPost(owner, channel.id, `Chapter ${index}`);
  }
  const page = await openApp({
    session: await createUser("Ben"),
    path: `/c/${channel.slug}`,
  });
  await page.getByText("Chapter 24").hover();
  await page.mouse.wheel(0, 600);
  await expect(page.getByText("Chapter 24")).not.toBeInViewport();
  const visiblePost = page.getByText("Chapter 19");
  await visiblePost.hover();
  const expectedBounds = await visiblePost.boundingBox();

  await createPost(owner, channel.id, "Epilogue");

  await page.getByRole("button", { name: "1 new post" }).waitFor();
  expect(await visiblePost.boundingBox()).toEqual(expectedBounds);
  await page.getByRole("button", { name: "1 new post" }).click();
  await expect(page.getByText("Epilogue")).toBeInViewport();
});

test("the owner edits a post and deletes the channel", async ({ openApp }) => {
  const owner = await createUser("Ada");
  const channel = await createChannel(owner, "Drafts");
  await createPost(owner, channel.id, "Frist");
  const page = await openApp({ session: owner, path: `/c/${channel.slug}` });

  await page.getByRole("button", { name: "Post options" }).click();
  await page.getByRole("button", { name: "Edit post" }).click();
  await page.getByRole("textbox", { name: "Post text" }).fill("First");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("edited")).toBeVisible();

  await page.getByRole("button", { name: "Edit channel" }).click();
  await page.getByRole("button", { name: "Delete channel" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText("No channels yet")).toBeVisible();
});

test("a link that is opened before sign-in leads to its channel afterward", async ({
  openApp,
}) => {
  const channel = await createChannel(await createUser("Ada"), "Invited Here");
  const phone = await generatePhone();
  const page = await openApp({ path: `/c/${channel.slug}` });

  await page.getByRole("textbox", { name: "Phone number" }).fill(phone);
  await page.getByRole("button", { name: "Send me a code" }).click();
  await page
    .getByRole("textbox", { name: /code/i })
    .fill(await waitForSignInCode(phone));
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Ben");
  await page.getByRole("button", { name: "Start chatting" }).click();

  await expect(
    page.getByRole("heading", { name: "Invited Here" }),
  ).toBeVisible();
});

test("the owner posts a photo without text", async ({ openApp, t }) => {
  const owner = await createUser("Ada");
  const channel = await createChannel(owner, "Pictures");
  const page = await openApp({ session: owner, path: `/c/${channel.slug}` });
  await page.getByRole("button", { name: "New post" }).click();

  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Photo or video" }).click();
  await page.getByRole("button", { name: t("media:sources.library") }).click();
  await (await fileChooser).setFiles("assets/icon.png");
  await page.getByRole("button", { name: "Post", exact: true }).click();

  const photoLabel = t("media:open", { name: t("media:kinds.image") });
  await expect(
    page.getByLabel("Posts").getByRole("button", { name: photoLabel }),
  ).toBeVisible();
});
