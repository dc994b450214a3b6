import { expect } from "@playwright/test";

import { executeSql } from "../calls/phoneCallSetup";
import { createUser, type Session } from "../harness/api";
import { expectVerticalPosition } from "../harness/expectVerticalPosition";
import { test } from "../harness/fixtures";
import { waitForScrollEnd } from "../harness/waitForScrollEnd";

const PHONE = "+61491570159";
const PAGE_SIZE = 50;

/** Inserts SMS of three heights, a day apart, so that a date separator lies between the pages. */
function insertSmsRecords({ user }: Session, recordCount: number): void {
  executeSql(`
    INSERT INTO sms_records (id, user_id, "to", body, segments, cost_cents, status, created_at)
    SELECT gen_random_uuid(), '${user.id}', '${PHONE}', 'Note ' || n || repeat(E'\\nMore', n % 3),
      1, 5, 'delivered', now() - (${recordCount} - n) * interval '1 day'
    FROM generate_series(1, ${recordCount}) AS n`);
}

for (const [pageName, recordCount] of [
  ["an older page", 120],
  ["the oldest page", 80],
] as const) {
  test(`an SMS thread keeps its scroll position when ${pageName} loads`, async ({
    openApp,
  }) => {
    const session = await createUser("Sam Okafor");
    insertSmsRecords(session, recordCount);
    const olderPageResponse = Promise.withResolvers();
    const page = await openApp({
      session,
      path: `/sms/${PHONE.slice(1)}`,
      preparePage: (newPage) =>
        newPage.route(/\/sms\?.*cursor=/, async (route) => {
          await olderPageResponse.promise;
          await route.continue();
        }),
    });
    const timeline = page.getByTestId("sms-timeline");
    const getScrollTop = () =>
      timeline.evaluate((element) => element.scrollTop);
    const getSms = (number: number) =>
      page.getByText(new RegExp(`^Note ${number}\\b`));
    await expect(getSms(recordCount)).toBeInViewport();

    await timeline.hover();
    await expect(async () => {
      await page.mouse.wheel(0, -1000);
      expect(await getScrollTop()).toBe(0);
    }).toPass();
    const anchor = getSms(recordCount - PAGE_SIZE + 3);
    await waitForScrollEnd(anchor);
    const expectedBox = await anchor.boundingBox();

    olderPageResponse.resolve();

    await expect.poll(getScrollTop).toBeGreaterThan(1000);
    await expectVerticalPosition(anchor, expectedBox.y);
  });
}
