import { router } from "expo-router";

import type { ChannelSummary } from "./data/types";

export function openChannel(channel: ChannelSummary): void {
  router.navigate(`/c/${channel.slug}`);
}
