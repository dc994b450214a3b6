import { i18n } from "../i18n/i18n";
import type { CallUser } from "./call";

export function formatNames(users: CallUser[]): string {
  return users
    .map((user) => user.displayName)
    .join(i18n.t("nameSeparator", { ns: "calls" }));
}
