import { queryOptions, useQuery } from "@tanstack/react-query";

import { requestApi } from "../api/client";
import { queryClient } from "../api/queryClient";
import type { Schemas } from "../api/types";

const creditOptions = queryOptions({
  queryKey: ["account", "credit"],
  queryFn: () => requestApi("get", "/credit"),
});

export function useCredit() {
  return useQuery(creditOptions);
}

/** Shows a balance at once. Events can arrive out of order, so the server then confirms it. */
export function applyBalance({ balanceCents }: Schemas["Balance"]): void {
  const { queryKey } = creditOptions;
  queryClient.setQueryData(queryKey, (credit) => ({
    usualPhone: credit?.usualPhone ?? null,
    balanceCents,
  }));
  void queryClient.invalidateQueries({ queryKey });
}
