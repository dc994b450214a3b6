import { Redirect, router, useLocalSearchParams } from "expo-router";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "../api/ApiError";
import { useCurrentUser } from "../auth/sessionStore";
import { QueryPlaceholder } from "../connection/QueryPlaceholder";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { EmptyState } from "../ui/states/EmptyState";
import { useChannel } from "./data/channelQueries";
import type { Channel } from "./data/types";
import { ChannelSkeleton } from "./page/ChannelSkeleton";

interface ChannelLoaderProps {
  screen: ComponentType<{ channel: Channel }>;
  requiresOwner?: boolean;
}

/** Renders `screen` once the channel of the route's `slug` is available. */
export function ChannelLoader({
  screen: LoadedScreen,
  requiresOwner = false,
}: ChannelLoaderProps) {
  const { t } = useTranslation("channels");
  const { slug } = useLocalSearchParams<{ slug: string }>();
  const user = useCurrentUser();
  const { data: channel, error, refetch } = useChannel(slug.toLowerCase());
  const header = <ScreenHeader title={t("pageTitle")} />;

  if (hasErrorCode(error, "not_found")) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={BroadcastIcon}
          title={t("notFound.title")}
          message={t("notFound.message")}
          action={{
            label: t("find"),
            onPress: () => router.dismissTo("/discover"),
          }}
        />
      </Screen>
    );
  }
  if (!channel) {
    return (
      <Screen header={header}>
        <QueryPlaceholder
          error={error}
          onRetry={refetch}
          skeleton={<ChannelSkeleton />}
        />
      </Screen>
    );
  }
  if (requiresOwner && channel.ownerId !== user.id) {
    return <Redirect href={`/c/${channel.slug}`} />;
  }
  return <LoadedScreen key={channel.id} channel={channel} />;
}
