import { router } from "expo-router";
import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { PushPinIcon } from "phosphor-react-native/src/icons/PushPin";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SettingsGroup } from "../../ui/settings/SettingsGroup";
import { SettingsRow } from "../../ui/settings/SettingsRow";
import { SettingsSwitchRow } from "../../ui/settings/SettingsSwitchRow";
import type { Conversation } from "../data/types";
import { saveSettings, togglePin } from "../list/conversationActions";

interface ConversationSettingsGroupProps {
  conversation: Conversation;
  /** Further rows. */
  children?: ReactNode;
}

export function ConversationSettingsGroup({
  conversation,
  children,
}: ConversationSettingsGroupProps) {
  const { t } = useTranslation(["groups", "media"]);
  return (
    <SettingsGroup>
      <SettingsRow
        icon={ImagesIcon}
        label={t("media:shared.title")}
        onPress={() => router.push(`/conversations/${conversation.id}/media`)}
      />
      <SettingsSwitchRow
        icon={BellSlashIcon}
        label={t("info.mute")}
        value={conversation.muted}
        onValueChange={(muted) => saveSettings(conversation.id, { muted })}
      />
      {!conversation.archived && (
        <SettingsSwitchRow
          icon={PushPinIcon}
          label={t("info.pin")}
          value={conversation.pinnedAt !== null}
          onValueChange={() => togglePin(conversation)}
        />
      )}
      {children}
    </SettingsGroup>
  );
}
