import { i18n } from "../i18n/i18n";
import { shareText } from "../links/shareText";
import { createPinLink } from "./pin";

/** Opens the system share sheet with an invitation that contains `pin`. */
export function sharePin(pin: string): void {
  const message = i18n.t("pin.invitation", {
    ns: "profile",
    pin,
    link: createPinLink(pin),
  });
  shareText(message);
}
