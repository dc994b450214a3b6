import { useEffect, useMemo } from "react";

import { subscribeToEvent } from "../api/socket";
import { useFollowedAndOwnedChannels } from "../channels/data/channelQueries";
import { useChannelSubscription } from "../channels/data/subscriptions";
import { i18n } from "../i18n/i18n";
import { truncatePreview } from "../messages/text/truncatePreview";
import { useServices } from "../services/useServices";
import { usePreferenceStore } from "./preferenceStore";
import { presentNotification } from "./presentNotification";

export function useChannelNotifications(): void {
  const services = useServices();
  const { data: channels } = useFollowedAndOwnedChannels();
  const channelIds = useMemo(
    () =>
      (channels ?? [])
        .filter(({ isFollowing, isMuted }) => isFollowing && !isMuted)
        .map(({ id }) => id),
    [channels],
  );
  useChannelSubscription(channelIds);

  useEffect(
    () =>
      subscribeToEvent("post:new", ({ channel, body }) => {
        if (!channelIds.includes(channel.id)) {
          return;
        }
        const hasPreview =
          body !== "" && usePreferenceStore.getState().showsPreviews;
        void presentNotification(services, {
          path: `/c/${channel.slug}`,
          category: "channels",
          title: channel.name,
          body: hasPreview
            ? truncatePreview(body)
            : i18n.t("newPost", { ns: "notifications" }),
        });
      }),
    [channelIds, services],
  );
}
