import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { queryClient } from "../../api/queryClient";
import { useCurrentUser } from "../../auth/sessionStore";
import { ConnectionBanner } from "../../connection/ConnectionBanner";
import { createChannelLink } from "../../links/appLinks";
import { openReportSheet } from "../../moderation/reportStore";
import { useServices } from "../../services/useServices";
import { IconButton } from "../../ui/IconButton";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { EmptyState } from "../../ui/states/EmptyState";
import { useChannelPosts } from "../data/postQueries";
import { channelKeys } from "../data/queryKeys";
import { useChannelSubscription } from "../data/subscriptions";
import type { Channel } from "../data/types";
import { PostList } from "../posts/PostList";
import { ChannelLinkSheet } from "./ChannelLinkSheet";
import { ChannelProfile } from "./ChannelProfile";
import { useChannelReadMarking } from "./useChannelReadMarking";

export function ChannelScreen({ channel }: { channel: Channel }) {
  const { t } = useTranslation(["channels", "moderation"]);
  const isOwner = useCurrentUser().id === channel.ownerId;
  const link = createChannelLink(channel.slug, useServices().serverUrl);
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const postQuery = useChannelPosts(channel.id);
  useChannelSubscription([channel.id]);
  useChannelReadMarking(channel, postQuery.data?.[0]);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t("pageTitle")}
          actions={
            <>
              {!isOwner && (
                <IconButton
                  icon={FlagIcon}
                  label={t("moderation:reportOrBlock")}
                  variant="soft"
                  onPress={() =>
                    openReportSheet({
                      type: "channel",
                      id: channel.id,
                      authorId: channel.ownerId,
                    })
                  }
                />
              )}
              <IconButton
                icon={ExportIcon}
                label={t("link.open")}
                variant="soft"
                onPress={() => setIsLinkSheetOpen(true)}
              />
            </>
          }
        />
      }
    >
      <ConnectionBanner />
      <PostList
        query={postQuery}
        header={<ChannelProfile channel={channel} link={link} />}
        emptyState={
          <EmptyState
            icon={BroadcastIcon}
            title={t("noPosts.title")}
            message={t(
              isOwner ? "noPosts.ownerMessage" : "noPosts.channelMessage",
            )}
          />
        }
        onRefresh={() =>
          queryClient.invalidateQueries({ queryKey: channelKeys.details })
        }
      />
      <ChannelLinkSheet
        name={channel.name}
        link={link}
        isOpen={isLinkSheetOpen}
        onClose={() => setIsLinkSheetOpen(false)}
      />
    </Screen>
  );
}
