import { useQuery } from "@tanstack/react-query";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { hasErrorCode } from "../../api/ApiError";
import { requestApi } from "../../api/client";
import { RequestErrorBanner } from "../../connection/RequestErrorBanner";
import { Banner } from "../../ui/Banner";
import { PinOwnerCard, PinOwnerSkeleton } from "./PinOwnerCard";

export function PinLookupResult({ pin }: { pin: string }) {
  const { t } = useTranslation("discovery");
  const {
    data: profile,
    error,
    refetch,
  } = useQuery({
    // Not an "account" key, because each refetch would count toward the rate limit.
    queryKey: ["pinLookup", pin],
    queryFn: () => requestApi("get", "/users/by-pin/{pin}", { path: { pin } }),
    // A PIN can be regenerated, so an earlier result is not reused.
    gcTime: 0,
  });

  const isFound = profile !== undefined;
  useEffect(() => {
    if (isFound) {
      Keyboard.dismiss();
    }
  }, [isFound]);

  if (hasErrorCode(error, "not_found")) {
    return (
      <Banner
        hue="neutral"
        icon={MagnifyingGlassIcon}
        message={t("pin.notFound")}
      />
    );
  }
  if (profile) {
    return <PinOwnerCard initialProfile={profile} />;
  }
  if (error) {
    return <RequestErrorBanner error={error} onRetry={() => void refetch()} />;
  }
  return <PinOwnerSkeleton />;
}
