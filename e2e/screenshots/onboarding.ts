import { LANGUAGES } from "../../src/i18n/languages";
import { generatePhone, waitForSignInCode } from "../harness/api";
import { deferFailure } from "../harness/deferFailure";
import { disableToastTimeout } from "../harness/disableToastTimeout";
import { test } from "../harness/fixtures";

const WRONG_CODE_LIMIT = 5;

test("welcome", async ({ openApp, captureScreen, t, language }) => {
  const page = await openApp();
  const phoneInput = page.getByLabel(t("phone:phoneNumber"));
  const submitButton = page.getByLabel(t("auth:welcome.sendCode"));
  await phoneInput.fill("+61 491");
  await submitButton.click();
  await captureScreen(page, "welcome-invalid");

  await phoneInput.fill("491570157");
  await phoneInput.blur();
  await captureScreen(page, "welcome");

  await page.route("**/auth/code", (route) => route.abort());
  await submitButton.click();
  await page.getByText(t("errors:offline")).waitFor();
  await captureScreen(page, "welcome-offline");

  await page.route("**/auth/code", (route) =>
    route.fulfill({
      status: 429,
      json: { error: { code: "rate_limited", retryAfterSeconds: 1500 } },
    }),
  );
  await submitButton.click();
  await page.getByText(t("errors:retryAfter.minutes", { count: 25 })).waitFor();
  await captureScreen(page, "welcome-rate-limited");

  await page.route("**/auth/code", () => undefined);
  await submitButton.click();
  await captureScreen(page, "welcome-submitting");

  await page.getByText(LANGUAGES[language].nativeName).click();
  await captureScreen(page, "welcome-language");
});

test("country-picker", async ({ openApp, captureScreen, t }) => {
  const page = await openApp();
  await page.getByLabel(t("phone:selectedCountry", { name: "" })).click();
  const searchInput = page.getByPlaceholder(t("phone:countryPicker.search"));
  await searchInput.waitFor();
  await captureScreen(page, "country-picker");

  await searchInput.fill("Atlantis");
  await captureScreen(page, "country-picker-empty");
});

test("code", async ({ openApp, captureScreen, t }) => {
  const page = await openApp();
  const codeInput = page.getByLabel(t("auth:code.inputLabel"));
  await page.getByLabel(t("phone:phoneNumber")).fill(await generatePhone());
  await page.getByLabel(t("auth:welcome.sendCode")).click();
  await codeInput.fill("045");
  await captureScreen(page, "code");

  const { preparePage, failRequests } = deferFailure("/auth/verify");
  await preparePage(page);
  await codeInput.fill("045812");
  await captureScreen(page, "code-submitting");

  failRequests();
  await page.getByRole("button", { name: t("retry") }).waitFor();
  await captureScreen(page, "code-error");

  await page.unrouteAll();
  await codeInput.clear();
  for (let attemptCount = 1; attemptCount < WRONG_CODE_LIMIT; attemptCount++) {
    await codeInput.fill("000000");
    await page.getByText(t("errors:code_incorrect")).waitFor();
  }
  await captureScreen(page, "code-incorrect");

  await codeInput.fill("000000");
  await codeInput.waitFor({ state: "detached" });
  await captureScreen(page, "code-locked");

  await page.getByRole("button", { name: t("back"), exact: true }).click();
  await captureScreen(page, "welcome-locked");
});

test("code-resend", async ({ openApp, captureScreen, t }) => {
  const page = await openApp();
  const resendButton = page.getByRole("button", {
    name: t("auth:code.resend"),
  });
  const stubCodeResponse = (resendAfterSeconds: number) =>
    page.route("**/auth/code", (route) =>
      route.fulfill({ json: { resendAfterSeconds } }),
    );
  await stubCodeResponse(0);
  await page.getByLabel(t("phone:phoneNumber")).fill(await generatePhone());
  await page.getByLabel(t("auth:welcome.sendCode")).click();
  await resendButton.waitFor();
  await captureScreen(page, "code-resend");

  const { preparePage, failRequests } = deferFailure("/auth/code");
  await preparePage(page);
  await resendButton.click();
  await captureScreen(page, "code-resend-submitting");

  failRequests();
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "code-resend-error");

  await stubCodeResponse(60);
  await disableToastTimeout(page);
  await resendButton.click();
  await page.getByText(t("auth:code.resent")).waitFor();
  await captureScreen(page, "code-resent");
});

test("profile-setup", async ({ openApp, captureScreen, t }) => {
  const page = await openApp();
  const phone = await generatePhone();
  await page.getByLabel(t("phone:phoneNumber")).fill(phone);
  await page.getByLabel(t("auth:welcome.sendCode")).click();
  await page
    .getByLabel(t("auth:code.inputLabel"))
    .fill(await waitForSignInCode(phone));
  await page.getByText(t("auth:languageStep.title")).waitFor();
  await captureScreen(page, "language-step");

  await page.getByLabel(t("continue")).click();
  await page.getByText(t("auth:profileSetup.title")).waitFor();
  await captureScreen(page, "profile-setup-empty");

  const nameInput = page.getByLabel(t("profile:form.name"), { exact: true });
  await nameInput.fill("Noor Rahman");
  await page.getByText(t("profile:form.handleAvailable")).waitFor();
  await captureScreen(page, "profile-setup");

  const { preparePage, failRequests } = deferFailure("/me");
  await preparePage(page);
  await page
    .getByRole("button", { name: t("auth:profileSetup.submit") })
    .click();
  await captureScreen(page, "profile-setup-submitting");

  failRequests();
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "profile-setup-error");

  await nameInput.fill("Maria Fernanda de Albuquerque e Vasconcelos");
  await page.getByLabel(t("profile:form.handle")).fill("sam");
  await page.getByText(t("profile:form.errors.handleTaken")).waitFor();
  await captureScreen(page, "profile-setup-invalid");
});
