import { createUser, requestApi, signInDemoUser } from "../harness/api";
import { deferFailure } from "../harness/deferFailure";
import { test } from "../harness/fixtures";
import { pauseRequests } from "../harness/pauseRequests";

function setNearbyVisibility(session, nearbyVisible) {
  return requestApi("patch", "/me", { session, body: { nearbyVisible } });
}

test("discover", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/discover",
  });
  await page.getByText(t("discovery:recommended.contact")).waitFor();
  await page.getByText(t("channels:trending.channels")).waitFor();
  await captureScreen(page, "discover");

  await page.getByRole("button", { name: t("search"), exact: true }).click();
  await captureScreen(page, "discover-search-empty");

  await page.getByRole("searchbox").fill("atlantis");
  await page.getByText(t("discovery:search.noResults")).waitFor();
  await captureScreen(page, "discover-search-no-results");

  await page.getByRole("searchbox").fill("@minh");
  await page.getByRole("button", { name: "@minh" }).waitFor();
  await captureScreen(page, "discover-search-handle");

  await page.getByRole("button", { name: "@minh" }).click();
  await page
    .getByRole("heading", { name: t("friends:profile.mutualFriendsTitle") })
    .waitFor();
  await captureScreen(page, "user-profile-mutual-friends");
});

test("discover-states", async ({ openApp, captureScreen, t }) => {
  const { preparePage, failRequests } = deferFailure(
    "/recommendations",
    "/channels/trending",
    "/posts/trending",
  );
  const page = await openApp({
    session: await createUser("Hana Sato"),
    path: "/discover",
    devSettings: {
      permissions: { contacts: "undetermined", camera: "denied" },
    },
    preparePage,
  });
  const retryButton = page.getByRole("button", { name: t("retry") }).last();
  await page
    .getByText(t("discovery:recommended.title"), { exact: true })
    .waitFor();
  await captureScreen(page, "discover-loading");

  failRequests();
  await retryButton.waitFor();
  await captureScreen(page, "discover-error");

  await page.unrouteAll();
  await retryButton.click();
  await page.getByText(t("discovery:recommended.empty")).waitFor();
  await captureScreen(page, "discover-empty");

  await page.getByRole("button", { name: t("discovery:pin.title") }).click();
  await page.getByRole("tab", { name: t("discovery:pin.scan") }).click();
  await captureScreen(page, "find-by-pin-camera-denied");
});

test("discover-offline", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/discover",
    devSettings: { networkType: "none" },
  });
  await page.getByRole("button", { name: t("retry") }).waitFor();
  await captureScreen(page, "discover-offline");
});

test("discover-search-states", async ({ openApp, captureScreen, t }) => {
  const { preparePage, failRequests } = deferFailure(
    "/users/by-handle/atlantis",
  );
  const page = await openApp({
    session: await signInDemoUser("noor"),
    path: "/discover-search",
    preparePage,
  });
  await page.getByRole("searchbox").fill("atlantis");
  await page.getByRole("progressbar").waitFor();
  await captureScreen(page, "discover-search-loading");

  failRequests();
  await page.getByRole("button", { name: t("retry") }).waitFor();
  await captureScreen(page, "discover-search-error");
});

test("nearby", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await createUser("Hana Sato"),
    path: "/nearby",
  });
  const enableButton = page.getByRole("button", {
    name: t("discovery:nearby.enable"),
  });
  await enableButton.waitFor();
  await captureScreen(page, "nearby-introduction");

  await enableButton.click();
  await page.getByText("Sofia Cruz").waitFor();
  await captureScreen(page, "nearby");

  await page.context().setOffline(true);
  await page.getByText(t("shell:reconnecting")).last().waitFor();
  await captureScreen(page, "nearby-offline-cached");
});

test("nearby-states", async ({ openApp, captureScreen, t }) => {
  const { preparePage, failRequests } = deferFailure("/nearby");
  const session = await createUser("Hana Sato");
  await setNearbyVisibility(session, true);
  const page = await openApp({ session, path: "/nearby", preparePage });
  await page.getByRole("progressbar").waitFor();
  await captureScreen(page, "nearby-loading");

  failRequests();
  await page.getByRole("button", { name: t("retry") }).waitFor();
  await captureScreen(page, "nearby-error");
  await setNearbyVisibility(session, false);
});

test("nearby-offline", async ({ openApp, captureScreen, t }) => {
  const session = await createUser("Hana Sato");
  const page = await openApp({
    session: { ...session, user: { ...session.user, nearbyVisible: true } },
    path: "/nearby",
    devSettings: { networkType: "none" },
  });
  await page.getByRole("button", { name: t("retry") }).waitFor();
  await captureScreen(page, "nearby-offline");
});

const DEV_SETTINGS_BY_NEARBY_STATE = {
  denied: { permissions: { location: "denied" } },
  servicesOff: { location: "off" },
  empty: { location: "suva" },
};

for (const [state, devSettings] of Object.entries(
  DEV_SETTINGS_BY_NEARBY_STATE,
)) {
  test(`nearby-${state}`, async ({ openApp, captureScreen, t }) => {
    const session = await createUser("Hana Sato");
    await setNearbyVisibility(session, true);
    const page = await openApp({ session, path: "/nearby", devSettings });
    await page.getByText(t(`discovery:nearby.${state}.title`)).waitFor();
    await captureScreen(page, `nearby-${state}`);
    await setNearbyVisibility(session, false);
  });
}

test("find-by-pin", async ({ openApp, captureScreen, t }) => {
  const session = await createUser("Noor Rahman");
  const pinOwner = await createUser("Mateo Rojas");
  const page = await openApp({ session, path: "/discover" });
  await page.getByRole("button", { name: t("discovery:pin.title") }).click();
  const field = page.getByRole("textbox", { name: t("discovery:pin.label") });
  await field.waitFor();
  await captureScreen(page, "find-by-pin");

  await field.fill("K7M0");
  await captureScreen(page, "find-by-pin-invalid");

  const resumeRequests = await pauseRequests(page, "**/users/by-pin/*");
  await field.fill("ZZZZ9999");
  await captureScreen(page, "find-by-pin-loading");

  resumeRequests();
  await page.getByText(t("discovery:pin.notFound")).waitFor();
  await captureScreen(page, "find-by-pin-not-found");

  await field.fill(pinOwner.user.pin);
  await page.getByText(pinOwner.user.displayName).waitFor();
  await captureScreen(page, "find-by-pin-result");

  await page.getByRole("button", { name: t("friends:addFriend") }).click();
  await page.getByText(t("friends:requestSent")).waitFor();
  await captureScreen(page, "find-by-pin-request-sent");

  await requestApi("put", `/friends/${session.user.id}`, { session: pinOwner });
  await page.getByText(t("discovery:pin.friends")).waitFor();
  await captureScreen(page, "find-by-pin-friend");

  await page.getByRole("tab", { name: t("discovery:pin.scan") }).click();
  await page.getByRole("button", { name: "Scan a website" }).click();
  await captureScreen(page, "find-by-pin-unrelated-code");

  await page.getByRole("button", { name: "Scan my own code" }).click();
  await page.getByText(t("discovery:pin.own")).waitFor();
  await captureScreen(page, "find-by-pin-own");

  await page.context().setOffline(true);
  await field.fill("ZZZZ8888");
  await page.getByRole("button", { name: t("retry") }).waitFor();
  await captureScreen(page, "find-by-pin-offline");
});

test("find-by-pin-scanner", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await createUser("Noor Rahman"),
    path: "/discover",
  });
  await page.getByRole("button", { name: t("discovery:pin.title") }).click();
  await page.getByRole("tab", { name: t("discovery:pin.scan") }).click();
  await page.getByRole("button", { name: "Simulate a failure" }).click();
  await page.getByText(t("discovery:scanner.cameraFailed")).waitFor();
  await captureScreen(page, "find-by-pin-scanner-error");

  await page.getByRole("button", { name: t("retry") }).click();
  await page.getByText(t("discovery:scanner.hint")).waitFor();
  await captureScreen(page, "find-by-pin-scanner");
});
