import { skipToken, useQuery } from "@tanstack/react-query";

import { httpClient } from "../../src/api/client";
import { useSignInStore } from "../../src/onboarding/signInStore";
import { Chip } from "../../src/ui/Chip";

const POLL_INTERVAL_MS = 1_000;

async function fetchSignInCode(phone: string): Promise<string | null> {
  const response = await httpClient.get<{ items: { body: string }[] }>(
    "/dev/sms",
    { params: { to: phone } },
  );
  return response.data.items[0]?.body.match(/\d{6}/)?.[0] ?? null;
}

/** Shows the code that the fake SMS gateway received. */
export function SignInCode() {
  const phone = useSignInStore((state) => state.codeRequest?.phone);
  const { data: code } = useQuery({
    queryKey: ["signInCode", phone],
    queryFn: phone ? () => fetchSignInCode(phone) : skipToken,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });

  return code ? <Chip label={`SMS code ${code}`} hue="success" /> : null;
}
