import { ScrollView, StyleSheet } from "react-native";

import { RelationshipControls } from "../../friends/RelationshipControls";
import type { PublicUser } from "../../friends/types";
import { UserProfileCard } from "../../friends/UserProfileCard";
import { UserProfileOptions } from "../../friends/UserProfileOptions";
import { useUserProfile } from "../../friends/useUserProfile";
import { spacing } from "../../ui/theme/tokens";
import { useBottomInset } from "../../ui/useBottomInset";
import type { Conversation } from "../data/types";
import { ConversationSettingsGroup } from "./ConversationSettingsGroup";
import { ReadOnlyConversationInfo } from "./ReadOnlyConversationInfo";

export function PrivateConversationInfo({
  conversation,
}: {
  conversation: Conversation;
}) {
  return conversation.peer ? (
    <PeerInfo conversation={conversation} peer={conversation.peer} />
  ) : (
    <ReadOnlyConversationInfo conversation={conversation} />
  );
}

function PeerInfo({
  conversation,
  peer,
}: {
  conversation: Conversation;
  peer: PublicUser;
}) {
  const { data: profile } = useUserProfile(peer.id);
  const bottomInset = useBottomInset();
  // The stored peer is enough to draw the card while offline.
  const cardProfile = profile ?? {
    ...peer,
    relationship: "none" as const,
    mutualFriendCount: 0,
  };
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    >
      <UserProfileCard profile={cardProfile} />
      {profile && <RelationshipControls profile={profile} />}
      <ConversationSettingsGroup conversation={conversation} />
      {profile && <UserProfileOptions profile={profile} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
