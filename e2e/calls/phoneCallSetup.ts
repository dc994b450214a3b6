/** States that the API could reach only after minutes of real calls. */
import { execFileSync } from "node:child_process";

import type { Session } from "../harness/api";

export function executeSql(statement: string): string {
  return execFileSync(
    "psql",
    [process.env.E2E_DATABASE_URL, "--command", statement],
    { encoding: "utf8" },
  );
}

export function addCredit({ user }: Session, creditCents: number): void {
  executeSql(`
    INSERT INTO ledger_entries (id, user_id, amount_cents, reason, ref_id, created_at)
    VALUES (gen_random_uuid(), '${user.id}', ${creditCents}, 'purchase', 'test:' || gen_random_uuid(), now())`);
}

export function backdateCall(callId: string, seconds: number): void {
  const interval = `interval '${seconds} seconds'`;
  executeSql(`
    UPDATE participants
    SET started_at = started_at - ${interval}, answered_at = answered_at - ${interval}
    WHERE call_id = '${callId}'`);
}
