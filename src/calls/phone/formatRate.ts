import { formatCents } from "../../i18n/formatting";
import { i18n } from "../../i18n/i18n";

export function formatRate(perMinuteCents: number): string {
  return perMinuteCents === 0
    ? i18n.t("cost.free", { ns: "calls" })
    : i18n.t("cost.perMinute", {
        ns: "calls",
        cost: formatCents(perMinuteCents),
      });
}
