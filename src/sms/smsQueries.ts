import { type InfiniteData, useQuery } from "@tanstack/react-query";

import { requestApi } from "../api/client";
import { fetchAllPages, type Page } from "../api/fetchAllPages";
import { queryClient } from "../api/queryClient";
import type { Schemas } from "../api/types";
import { usePagedQuery } from "../api/usePagedQuery";

export type SmsRecord = Schemas["SmsRecordResponse"];

const SMS_QUERY_KEY = ["account", "sms"];

function getRecordsKey(phone: string) {
  return [...SMS_QUERY_KEY, "records", phone];
}

/** The SMS sent to one number, newest first. */
export function useSmsRecords(phone: string) {
  return usePagedQuery(getRecordsKey(phone), (cursor) =>
    requestApi("get", "/sms", { query: { to: phone, cursor } }),
  );
}

/** The latest SMS to each number. */
export function useSmsThreads() {
  return useQuery({
    queryKey: [...SMS_QUERY_KEY, "threads"],
    queryFn: () =>
      fetchAllPages((cursor) =>
        requestApi("get", "/sms/threads", { query: { cursor } }),
      ),
  });
}

/** Shows a new record at once. Each later status changes `accountRevision`, which refetches it. */
export function storeNewSms(record: SmsRecord): void {
  queryClient.setQueryData<InfiniteData<Page<SmsRecord>>>(
    getRecordsKey(record.to),
    (data) => {
      const [firstPage, ...otherPages] = data?.pages ?? [];
      if (
        !data ||
        !firstPage ||
        firstPage.items.some(({ id }) => id === record.id)
      ) {
        return data;
      }
      const items = [record, ...firstPage.items];
      return { ...data, pages: [{ ...firstPage, items }, ...otherPages] };
    },
  );
  void queryClient.invalidateQueries({ queryKey: SMS_QUERY_KEY });
}
