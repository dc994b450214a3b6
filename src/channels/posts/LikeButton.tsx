import { useMutation } from "@tanstack/react-query";
import { HeartIcon } from "phosphor-react-native/src/icons/Heart";
import { useTranslation } from "react-i18next";

import { showErrorToast } from "../../connection/showErrorToast";
import { formatCount } from "../../i18n/formatting";
import { Chip } from "../../ui/Chip";
import { triggerHaptic } from "../../ui/haptics";
import { setPostLiked } from "../data/actions";
import type { Post } from "../data/types";

/** Shows the requested state at once, and the stored one again if the request fails. */
export function LikeButton({ post }: { post: Post }) {
  const { t } = useTranslation("channels");
  const like = useMutation({
    mutationFn: ({ postId, isLiked }: { postId: string; isLiked: boolean }) =>
      setPostLiked(postId, isLiked),
    // Sends rapid taps in order.
    scope: { id: `like:${post.id}` },
    onError: showErrorToast,
  });
  // The list recycles this component for other posts.
  const isLiked =
    like.isPending && like.variables.postId === post.id
      ? like.variables.isLiked
      : post.isLiked;
  const likeCount = post.likeCount + Number(isLiked) - Number(post.isLiked);

  function toggleLike() {
    triggerHaptic("key");
    like.mutate({ postId: post.id, isLiked: !isLiked });
  }

  return (
    <Chip
      icon={HeartIcon}
      label={likeCount > 0 ? formatCount(likeCount) : t("post.like")}
      accessibilityLabel={t("post.likeLabel", { count: likeCount })}
      hue={isLiked ? "danger" : "neutral"}
      isSelected={isLiked}
      onPress={toggleLike}
    />
  );
}
