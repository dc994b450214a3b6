import type { Page } from "@playwright/test";

/** Signs in as the demo data's operator. */
export async function openConsole(page: Page): Promise<void> {
  await page.goto(`${process.env.E2E_SERVER_URL}/console`);
  await page.getByLabel("Email").fill("operator@example.com");
  await page.getByLabel("Password").fill("linnet-operator");
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByRole("heading", { name: "Reports", exact: true }).waitFor();
}

export async function confirmReportAction(
  page: Page,
  reportText: string,
  actionName: string,
): Promise<void> {
  await page
    .getByRole("article")
    .filter({ hasText: reportText })
    .getByRole("button", { name: actionName })
    .click();
  await page.getByRole("button", { name: "Confirm" }).click();
  await page.getByRole("status").waitFor();
}
