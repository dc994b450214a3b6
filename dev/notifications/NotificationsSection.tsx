import { BellRingingIcon } from "phosphor-react-native/src/icons/BellRinging";

import { ListRow } from "../../src/ui/ListRow";
import { SettingsGroup } from "../../src/ui/settings/SettingsGroup";
import { SettingsRow } from "../../src/ui/settings/SettingsRow";
import { closeDevMenu } from "../menu/devMenuStore";
import {
  emitTestNotification,
  tapNotification,
  useNotificationListStore,
} from "./createFakePushGateway";

export function NotificationsSection() {
  const { notifications, badgeCount } = useNotificationListStore();
  return (
    <SettingsGroup
      title="Notification list"
      footnote={`Icon badge: ${badgeCount}`}
    >
      <SettingsRow
        icon={BellRingingIcon}
        label="Send a test notification"
        onPress={emitTestNotification}
      />
      {notifications.map(({ path, title, body }) => (
        <ListRow
          key={path}
          title={title}
          subtitle={body}
          onPress={() => {
            closeDevMenu();
            tapNotification(path);
          }}
        />
      ))}
    </SettingsGroup>
  );
}
