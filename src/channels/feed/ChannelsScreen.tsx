import { router } from "expo-router";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useTranslation } from "react-i18next";

import { ConnectionBanner } from "../../connection/ConnectionBanner";
import { useRefetchOnFocus } from "../../connection/useRefetchOnFocus";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { EmptyState } from "../../ui/states/EmptyState";
import { TabHeader } from "../../ui/TabHeader";
import { useFollowedAndOwnedChannels } from "../data/channelQueries";
import { useFeedPosts } from "../data/postQueries";
import { useChannelSubscription } from "../data/subscriptions";
import { PostList } from "../posts/PostList";
import { ChannelShortcuts } from "./ChannelShortcuts";

function openChannelForm() {
  router.navigate("/new-channel");
}

export function ChannelsScreen() {
  const { t } = useTranslation("channels");
  const channelQuery = useFollowedAndOwnedChannels();
  const postQuery = useFeedPosts();
  const channels = channelQuery.data;
  useRefetchOnFocus(channelQuery);
  useChannelSubscription(channels?.map(({ id }) => id) ?? []);
  const findAction = {
    label: t("find"),
    onPress: () => router.navigate("/discover"),
  };

  return (
    <Screen
      header={
        <TabHeader
          title={t("title")}
          action={
            <Button
              icon={PlusIcon}
              label={t("create")}
              size="small"
              onPress={openChannelForm}
            />
          }
        />
      }
    >
      <ConnectionBanner />
      {channels?.length === 0 ? (
        <EmptyState
          icon={BroadcastIcon}
          title={t("empty.title")}
          message={t("empty.message")}
          action={findAction}
          secondaryAction={{
            label: t("empty.create"),
            onPress: openChannelForm,
          }}
        />
      ) : (
        <PostList
          query={postQuery}
          header={channels ? <ChannelShortcuts channels={channels} /> : null}
          emptyState={
            <EmptyState
              icon={BroadcastIcon}
              title={t("noPosts.title")}
              message={t("noPosts.feedMessage")}
              secondaryAction={findAction}
            />
          }
          onRefresh={channelQuery.refetch}
        />
      )}
    </Screen>
  );
}
