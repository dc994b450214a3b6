import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import { expect } from "@playwright/test";

import { fetchAllPages } from "../../src/api/fetchAllPages";
import { requestApi, type Session } from "../harness/api";

const PACK = { id: "credit_499", creditCents: 499 };
// The fake gateway fails an SMS to the second number, which causes a refund.
const SMS_PHONES = ["+84912345678", "+12025550181"];
const PURCHASE_INTERVAL_MS = 1_000;

/** Buys credit and sends SMS, and records what the server acknowledged. */
export class Customer {
  purchaseCount = 0;
  readonly smsIds: string[] = [];

  constructor(readonly session: Session) {}

  async spendUntilAborted(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await this.buyCredit();
      for (const phone of SMS_PHONES) {
        const sms = await this.postUntilAccepted("/sms", {
          id: randomUUID(),
          to: phone,
          body: "hi",
        });
        this.smsIds.push(sms.id);
      }
      await setTimeout(PURCHASE_INTERVAL_MS);
    }
  }

  async buyCredit(): Promise<void> {
    const receipt = await this.postUntilAccepted("/dev/receipts", {
      packId: PACK.id,
    });
    await this.postUntilAccepted("/purchases", receipt);
    this.purchaseCount += 1;
  }

  async expectCorrectBalance(): Promise<void> {
    const smsRecords = await this.listItems("/sms");
    const charges = [
      ...smsRecords.filter(({ status }) => status !== "failed"),
      ...(await this.listItems("/calls")),
    ];
    const spentCents = charges.reduce(
      (total, { costCents }) => total + costCents,
      0,
    );
    const { balanceCents } = await requestApi("get", "/credit", {
      session: this.session,
    });

    expect(smsRecords.map(({ id }) => id).toSorted()).toEqual(
      this.smsIds.toSorted(),
    );
    expect(balanceCents).toBe(
      this.purchaseCount * PACK.creditCents - spentCents,
    );
  }

  listItems(path: string) {
    return fetchAllPages((cursor) =>
      requestApi(
        "get",
        cursor ? `${path}?${new URLSearchParams({ cursor })}` : path,
        { session: this.session },
      ),
    );
  }

  /** A request whose response is lost is repeated with the same body, as the app repeats it. */
  private async postUntilAccepted(path: string, body: object) {
    let response;
    await expect(async () => {
      response = await requestApi("post", path, {
        session: this.session,
        body,
      });
    }).toPass();
    return response;
  }
}
