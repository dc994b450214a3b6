import { i18n } from "../i18n/i18n";
import type { PublicUser } from "./types";

/** For a user in stored history, whose account may have been deleted and has no name. */
export function getDisplayName({
  displayName,
}: Pick<PublicUser, "displayName">): string {
  return displayName || i18n.t("deletedAccount", { ns: "conversations" });
}
