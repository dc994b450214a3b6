import type { Locator, Page } from "@playwright/test";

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
