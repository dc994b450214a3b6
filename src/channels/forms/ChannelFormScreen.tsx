import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { RequestErrorBanner } from "../../connection/RequestErrorBanner";
import { showErrorToast } from "../../connection/showErrorToast";
import { isolateText } from "../../i18n/direction";
import { AvatarEditor } from "../../media/avatars/AvatarEditor";
import { AvatarFrame } from "../../ui/avatar/AvatarFrame";
import { ChannelAvatar } from "../../ui/avatar/ChannelAvatar";
import { Button } from "../../ui/Button";
import { Icon } from "../../ui/Icon";
import { requestConfirmation } from "../../ui/overlays/dialogStore";
import { useDiscardConfirmation } from "../../ui/overlays/useDiscardConfirmation";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { SettingsGroup } from "../../ui/settings/SettingsGroup";
import { SettingsRow } from "../../ui/settings/SettingsRow";
import { spacing } from "../../ui/theme/tokens";
import { deleteChannel } from "../data/actions";
import type { Channel } from "../data/types";
import { ChannelFields } from "./ChannelFields";
import { useChannelForm } from "./useChannelForm";

const PHOTO_SIZE = 96;

/** Edits `channel`, or creates one when it is absent. */
export function ChannelFormScreen({ channel }: { channel?: Channel }) {
  const { t } = useTranslation(["channels", "common"]);
  const form = useChannelForm(channel, ({ slug }) =>
    channel ? router.back() : router.replace(`/c/${slug}`),
  );
  const deletion = useMutation({
    mutationFn: deleteChannel,
    onSuccess: () => router.dismissTo("/channels"),
    onError: showErrorToast,
  });
  useDiscardConfirmation(
    form.hasChanges && !form.isSaving && (deletion.isIdle || deletion.isError),
  );

  async function confirmDeletion({ id, name }: Channel) {
    const isConfirmed = await requestConfirmation({
      title: t("form.deleteTitle"),
      message: t("form.deleteMessage", { name: isolateText(name) }),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(id);
    }
  }

  return (
    <Screen
      isScrollable
      isPadded
      header={
        <ScreenHeader
          title={t(channel ? "form.editTitle" : "form.createTitle")}
        />
      }
      footer={
        <>
          <RequestErrorBanner error={form.requestError} />
          <Button
            label={t(channel ? "common:save" : "form.submit")}
            isLoading={form.isSaving}
            isDisabled={channel && !form.hasChanges}
            onPress={form.submitForm}
          />
        </>
      }
      style={styles.content}
    >
      <AvatarEditor
        hasPhoto={Boolean(form.photoUrl)}
        isDisabled={form.isSaving}
        onChange={form.setAvatarKey}
      >
        {channel ? (
          <ChannelAvatar
            channelId={channel.id}
            photoUrl={form.photoUrl}
            size={PHOTO_SIZE}
          />
        ) : (
          // The generated artwork depends on the id, which a new channel does not have yet.
          <AvatarFrame
            shape="square"
            photoUrl={form.photoUrl}
            size={PHOTO_SIZE}
            style={styles.photoPlaceholder}
          >
            <Icon icon={BroadcastIcon} size={40} tone="accent" weight="fill" />
          </AvatarFrame>
        )}
      </AvatarEditor>
      <ChannelFields form={form} />
      {channel && (
        <SettingsGroup>
          <SettingsRow
            icon={TrashIcon}
            label={t("form.delete")}
            isDestructive
            isDisabled={deletion.isPending}
            onPress={() => void confirmDeletion(channel)}
          />
        </SettingsGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.sm },
  photoPlaceholder: { alignItems: "center", justifyContent: "center" },
});
