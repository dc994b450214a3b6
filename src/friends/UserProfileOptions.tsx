import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { UserMinusIcon } from "phosphor-react-native/src/icons/UserMinus";
import { useTranslation } from "react-i18next";

import { SettingsGroup } from "../ui/settings/SettingsGroup";
import { SettingsRow } from "../ui/settings/SettingsRow";
import { confirmRelationshipChange } from "./confirmRelationshipChange";
import type { UserProfile } from "./types";
import { useRelationshipAction } from "./useRelationshipAction";

export function UserProfileOptions({ profile }: { profile: UserProfile }) {
  const { t } = useTranslation("friends");
  const { runAction } = useRelationshipAction(profile.id);

  async function confirmAction(action: "removeFriend" | "block") {
    if (await confirmRelationshipChange(action, profile.displayName)) {
      runAction(action);
    }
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
      <SettingsRow
        isDestructive
        icon={ProhibitIcon}
        label={t("block.label")}
        onPress={() => void confirmAction("block")}
      />
    </SettingsGroup>
  );
}
