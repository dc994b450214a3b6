import {
  createFriendship,
  createUser,
  requestApi,
  signInDemoUser,
} from "../harness/api";
import { test } from "../harness/fixtures";

const LONG_TITLE =
  "Neighbours of Rua das Flores, building committee and friends";

async function findConversationId(session, predicate) {
  const { items } = await requestApi("get", "/conversations", { session });
  return items.find(predicate).id;
}

test("group-new", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/conversations/new",
  });
  await page.getByText("@kenji").waitFor();
  await captureScreen(page, "group-new-entry");

  await page.getByText(t("groups:new.title")).click();
  for (const name of ["Ana", "Kenji", "Dewi"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await page.getByRole("button", { name: t("groups:new.submit") }).click();
  await captureScreen(page, "group-new-invalid");

  await page.getByLabel(t("groups:name.label")).fill("Lisbon trip");
  await captureScreen(page, "group-new");
});

test("group-info", async ({ openApp, captureScreen, t }) => {
  const session = await signInDemoUser("sam");
  const id = await findConversationId(
    session,
    ({ title }) => title === "Sunday lunch",
  );
  const page = await openApp({ session, path: `/conversations/${id}/info` });
  await page.getByText("@sam").waitFor();
  await captureScreen(page, "group-info");

  await page.getByRole("button", { name: t("groups:members.add") }).click();
  await page.getByRole("checkbox", { name: "Omar" }).click();
  await captureScreen(page, "group-add-members");

  await page.getByRole("button", { name: t("back") }).click();
  await page.getByLabel(t("groups:members.search")).fill("k");
  await page.getByText("@kenji").click();
  await captureScreen(page, "group-member-menu");
});

test("group-states", async ({ openApp, captureScreen, t }) => {
  const session = await createUser("Noor Rahman");
  const page = await openApp({ session, path: "/conversations/new-group" });
  const getButton = (key) =>
    page.getByRole("button", { name: t(key), exact: true });
  await page.getByText(t("groups:picker.noFriends")).waitFor();
  await captureScreen(page, "group-new-empty");

  await createFriendship(
    session,
    await createUser("Maria Fernanda Albuquerque Vasconcelos"),
  );
  await page.getByRole("checkbox").click();
  await page.getByLabel(t("groups:name.label")).fill("Neighbours");
  await getButton("groups:new.submit").click();
  await page.getByRole("heading", { name: "Neighbours" }).click();
  await getButton("groups:rename").click();
  await page
    .getByLabel(t("groups:name.label"), { exact: true })
    .fill(LONG_TITLE);
  await captureScreen(page, "group-rename");

  await getButton("save").click();
  await getButton("groups:leave.label").click();
  await captureScreen(page, "group-leave");

  await getButton("groups:leave.confirm").click();
  await page.getByText(t("groups:info.notMember")).waitFor();
  await captureScreen(page, "group-left");
});

test("private-conversation-info", async ({ openApp, captureScreen, t }) => {
  const session = await signInDemoUser("sam");
  const id = await findConversationId(
    session,
    ({ type, peers }) => type === "private" && peers[0].handle === "ana",
  );
  const page = await openApp({ session, path: `/conversations/${id}/info` });
  await page.getByText(t("friends:block.label")).waitFor();
  await captureScreen(page, "private-conversation-info");
});
