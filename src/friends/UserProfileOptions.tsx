import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { UserMinusIcon } from "phosphor-react-native/src/icons/UserMinus";
import { useTranslation } from "react-i18next";

import { openReportSheet } from "../moderation/reportStore";
import { SettingsGroup } from "../ui/settings/SettingsGroup";
import { SettingsRow } from "../ui/settings/SettingsRow";
import { confirmRelationshipChange } from "./confirmRelationshipChange";
import type { UserProfile } from "./types";
import { useRelationshipAction } from "./useRelationshipAction";

export function UserProfileOptions({ profile }: { profile: UserProfile }) {
  const { t } = useTranslation(["friends", "moderation"]);
  const { runAction } = useRelationshipAction(profile.id);

  async function confirmAction(action: "removeFriend" | "block") {
    if (await confirmRelationshipChange(action, profile.displayName)) {
      runAction(action);
    }
  }

  if (profile.relationship === "self") {
    return null;
  }
  return (
    <SettingsGroup>
      {profile.relationship === "friend" && (
        <SettingsRow
          isDestructive
          icon={UserMinusIcon}
          label={t("removeFriend.label")}
          onPress={() => void confirmAction("removeFriend")}
        />
      )}
      {profile.relationship !== "blocked" && (
        <SettingsRow
          isDestructive
          icon={ProhibitIcon}
          label={t("block.label")}
          onPress={() => void confirmAction("block")}
        />
      )}
      <SettingsRow
        isDestructive
        icon={FlagIcon}
        label={t("moderation:titles.user")}
        onPress={() =>
          openReportSheet({
            type: "user",
            id: profile.id,
            authorId: profile.id,
          })
        }
      />
    </SettingsGroup>
  );
}
