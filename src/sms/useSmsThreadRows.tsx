import { useMemo } from "react";

import type { ExtraRow } from "../conversations/list/mergeListRows";
import { useSmsThreads } from "./smsQueries";
import { SmsThreadRow } from "./SmsThreadRow";

/** One row on Chats for each number that the user has texted. */
export function useSmsThreadRows(): ExtraRow[] | undefined {
  const { data: latestRecords } = useSmsThreads();
  return useMemo(
    () =>
      latestRecords?.map((record) => ({
        key: record.to,
        lastActivityAt: record.createdAt,
        element: <SmsThreadRow latestRecord={record} />,
      })),
    [latestRecords],
  );
}
