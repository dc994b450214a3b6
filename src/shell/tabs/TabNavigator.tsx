import { Tabs } from "expo-router/js-tabs";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { ChatTeardropTextIcon } from "phosphor-react-native/src/icons/ChatTeardropText";
import { CompassIcon } from "phosphor-react-native/src/icons/Compass";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCurrentUser } from "../../auth/sessionStore";
import { useUnseenCallCount } from "../../calls/history/useUnseenCalls";
import { useUnreadConversationCount } from "../../conversations/data/useUnreadConversationCount";
import { UserAvatar } from "../../ui/avatar/UserAvatar";
import { Icon, type IconComponent } from "../../ui/Icon";
import { TabBarInsetContext } from "../../ui/useBottomInset";
import { TabBar } from "./TabBar";
import { getTabBarInset } from "./tabBarLayout";

function createIconRenderer(icon: IconComponent) {
  return function renderIcon({ focused }: { focused: boolean }) {
    return (
      <Icon
        icon={icon}
        tone={focused ? "accent" : "muted"}
        weight={focused ? "fill" : "regular"}
      />
    );
  };
}

export function TabNavigator() {
  const { t } = useTranslation("shell");
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const unseenCallCount = useUnseenCallCount();
  const unreadCount = useUnreadConversationCount();

  return (
    <TabBarInsetContext value={getTabBarInset(insets.bottom)}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen
          name="index"
          options={{
            title: t("tabs.chats"),
            tabBarIcon: createIconRenderer(ChatTeardropTextIcon),
            tabBarBadge: unreadCount,
          }}
        />
        <Tabs.Screen
          name="calls"
          options={{
            title: t("tabs.calls"),
            tabBarIcon: createIconRenderer(PhoneIcon),
            tabBarBadge: unseenCallCount,
          }}
        />
        <Tabs.Screen
          name="channels"
          options={{
            title: t("tabs.channels"),
            tabBarIcon: createIconRenderer(BroadcastIcon),
          }}
        />
        <Tabs.Screen
          name="discover"
          options={{
            title: t("tabs.discover"),
            tabBarIcon: createIconRenderer(CompassIcon),
          }}
        />
        <Tabs.Screen
          name="me"
          options={{
            title: t("tabs.me"),
            tabBarIcon: ({ size }) => (
              <UserAvatar
                userId={user.id}
                photoUrl={user.avatarUrl}
                size={size}
              />
            ),
          }}
        />
      </Tabs>
    </TabBarInsetContext>
  );
}
