import type { Locator, Page } from "@playwright/test";
import type { TFunction } from "i18next";

export const LONG_PRESS = { delay: 1_000 };

/** The last match is the one in the topmost screen or overlay. */
export function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true }).last();
}

export function getConversationRow(page: Page, title: string): Locator {
  return page.getByRole("button", { name: new RegExp(`^${title}`) });
}

export function getComposerInput(page: Page, t: TFunction): Locator {
  return page.getByPlaceholder(t("messages:composer.placeholder"), {
    exact: true,
  });
}

export async function openConversation(
  page: Page,
  title: string,
): Promise<void> {
  await getConversationRow(page, title).click();
  await page.getByTestId("message").first().waitFor();
}

/** Presses the backdrop. */
export function closeSheet(page: Page): Promise<void> {
  return page.mouse.click(200, 10);
}

export async function submitMessage(page: Page, body: string): Promise<void> {
  await page.getByRole("textbox", { name: "Message" }).fill(body);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}

export function getMessage(page: Page, body: string): Locator {
  return page.getByTestId("message").filter({ hasText: body });
}

export function getDeliveryStatus(page: Page, body: string): Locator {
  return getMessage(page, body).getByRole("img", {
    name: /^(Sending|Sent|Delivered|Read|Not sent)$/,
  });
}
