import { useMemo } from "react";

import { getDeviceRegion } from "../../phone/countries";
import { useServices } from "../../services/useServices";
import type { ButtonAction } from "../../ui/Button";
import { openWebLink, showPhoneActions } from "./linkActions";
import { parseTextSegments } from "./parseTextSegments";

/** Returns an action for each link and phone number in `text`. */
export function useLinkActions(text: string): ButtonAction[] {
  const { serverUrl } = useServices();
  return useMemo(
    () =>
      parseTextSegments(text, getDeviceRegion())
        .filter(({ type }) => type === "link" || type === "phone")
        .map(({ type, start, end, target }) => ({
          label: text.slice(start, end),
          onPress: () =>
            type === "link"
              ? openWebLink(target, serverUrl)
              : showPhoneActions(target),
        })),
    [serverUrl, text],
  );
}
