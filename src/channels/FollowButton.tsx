import { useMutation } from "@tanstack/react-query";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { showErrorToast } from "../connection/showErrorToast";
import { Button } from "../ui/Button";
import { setFollowing } from "./data/actions";
import type { Channel } from "./data/types";

interface FollowButtonProps {
  channel: Channel;
  /** The main action of its screen, rather than one of several rows. */
  isPrimary?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FollowButton({
  channel: { id, name, isFollowing },
  isPrimary = false,
  style,
}: FollowButtonProps) {
  const { t } = useTranslation("channels");
  const { mutate, isPending } = useMutation({
    mutationFn: () => setFollowing(id, !isFollowing),
    onError: showErrorToast,
  });

  return (
    <Button
      label={t(isFollowing ? "following" : "follow")}
      accessibilityLabel={t(isFollowing ? "followingLabel" : "followLabel", {
        name,
      })}
      icon={isPrimary && isFollowing ? CheckIcon : undefined}
      variant={isPrimary && !isFollowing ? "filled" : "soft"}
      hue={isFollowing ? "neutral" : "accent"}
      size={isPrimary ? "medium" : "small"}
      isLoading={isPending}
      onPress={() => mutate()}
      style={style}
    />
  );
}
