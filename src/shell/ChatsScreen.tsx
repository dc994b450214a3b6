import { router, useIsFocused } from "expo-router";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ConnectionBanner } from "../connection/ConnectionBanner";
import { useConversations } from "../conversations/data/useConversations";
import { ConversationList } from "../conversations/list/ConversationList";
import { FriendList } from "../friends/FriendList";
import { useReceivedRequestCount } from "../friends/useFriendRequests";
import { useFriends } from "../friends/useFriends";
import { NotificationBanner } from "../notifications/NotificationBanner";
import { SearchResults } from "../search/SearchResults";
import { useSmsThreadRows } from "../sms/useSmsThreadRows";
import { Button } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { SearchField } from "../ui/SearchField";
import { SegmentedControl } from "../ui/SegmentedControl";
import { TabHeader } from "../ui/TabHeader";
import { spacing } from "../ui/theme/tokens";
import { useAndroidBack } from "../ui/overlays/useAndroidBack";

type Segment = "chats" | "friends";

export function ChatsScreen() {
  const { t } = useTranslation("conversations");
  const [segment, setSegment] = useState<Segment>("chats");
  const [searchText, setSearchText] = useState("");
  const receivedRequestCount = useReceivedRequestCount();
  const { conversations, loadState } = useConversations();
  const { data: friends = [] } = useFriends();
  const smsThreadRows = useSmsThreadRows();
  useAndroidBack(useIsFocused() && searchText !== "", () => setSearchText(""));
  const isSearchVisible =
    loadState === "loading" ||
    conversations.length > 0 ||
    Boolean(smsThreadRows?.length) ||
    friends.length > 0 ||
    searchText !== "";

  function renderSegment() {
    if (segment === "friends") {
      return <FriendList searchText={searchText} />;
    }
    return searchText.trim() === "" ? (
      <ConversationList extraRows={smsThreadRows} />
    ) : (
      <SearchResults searchText={searchText} />
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t("segments.chats")}
          action={
            <Button
              label={t("list.new")}
              icon={PlusIcon}
              size="small"
              onPress={() => router.navigate("/conversations/new")}
            />
          }
        />
      }
    >
      <ConnectionBanner style={styles.banner} />
      <View style={styles.controls}>
        <NotificationBanner shouldPrompt={conversations.length > 0} />
        <SegmentedControl
          segments={[
            { value: "chats", label: t("segments.chats") },
            {
              value: "friends",
              label: t("segments.friends"),
              badgeCount: receivedRequestCount,
            },
          ]}
          value={segment}
          onChange={setSegment}
        />
        {isSearchVisible && (
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t(`search.${segment}`)}
          />
        )}
      </View>
      {renderSegment()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
  controls: { gap: 10, paddingHorizontal: spacing.gutter, paddingBottom: 6 },
});
