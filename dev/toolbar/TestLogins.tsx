import { useMutation, useQuery } from "@tanstack/react-query";
import { SignInIcon } from "phosphor-react-native/src/icons/SignIn";

import { httpClient } from "../../src/api/client";
import type { ApiResponse, Schemas } from "../../src/api/types";
import { startSession } from "../../src/auth/session";
import { showErrorToast } from "../../src/connection/showErrorToast";
import type { Services } from "../../src/services/Services";
import { useServices } from "../../src/services/useServices";
import { Chip } from "../../src/ui/Chip";

const RETRY_DELAY_MS = 2_000;

async function fetchTestUsers(): Promise<Schemas["PublicUser"][]> {
  const response = await httpClient.get<{ items: Schemas["PublicUser"][] }>(
    "/dev/users",
  );
  return response.data.items;
}

async function signInTestUser(services: Services, userId: string) {
  const response = await httpClient.post<ApiResponse<"post", "/auth/verify">>(
    `/dev/users/${userId}/sessions`,
    undefined,
    { validateStatus: (status) => status < 400 },
  );
  await startSession(services, { ...response.data, onboardingStep: null });
}

/** One button for each demo account. */
export function TestLogins({ onSignIn }: { onSignIn?: () => void }) {
  const services = useServices();
  // The server may still be starting.
  const { data: users = [] } = useQuery({
    queryKey: ["testUsers"],
    queryFn: fetchTestUsers,
    retry: true,
    retryDelay: RETRY_DELAY_MS,
  });
  const { mutate: signInUser } = useMutation({
    mutationFn: (userId: string) => signInTestUser(services, userId),
    onSuccess: onSignIn,
    onError: showErrorToast,
  });

  return users.map((user) => (
    <Chip
      key={user.id}
      label={user.displayName}
      icon={SignInIcon}
      hue="accent"
      onPress={() => signInUser(user.id)}
    />
  ));
}
