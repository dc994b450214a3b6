import { useMutation } from "@tanstack/react-query";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { showErrorToast } from "../../connection/showErrorToast";
import { Button } from "../../ui/Button";
import { showToast } from "../../ui/overlays/toastStore";
import { updateFollow } from "../data/actions";
import type { Channel } from "../data/types";

interface MuteButtonProps {
  channel: Channel;
  style?: StyleProp<ViewStyle>;
}

export function MuteButton({ channel, style }: MuteButtonProps) {
  const { t } = useTranslation("channels");
  const { mutate, isPending } = useMutation({
    mutationFn: (isMuted: boolean) => updateFollow(channel.id, { isMuted }),
    onSuccess: (_result, isMuted) => {
      if (isMuted) {
        showToast({ message: t("muted") });
      }
    },
    onError: showErrorToast,
  });

  return (
    <Button
      icon={channel.isMuted ? BellIcon : BellSlashIcon}
      label={t(channel.isMuted ? "unmute" : "mute")}
      variant="soft"
      hue={channel.isMuted ? "accent" : "neutral"}
      size="medium"
      isLoading={isPending}
      onPress={() => mutate(!channel.isMuted)}
      style={style}
    />
  );
}
