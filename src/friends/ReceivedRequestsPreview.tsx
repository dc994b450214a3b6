import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SectionLabel } from "../ui/SectionLabel";
import { spacing } from "../ui/theme/tokens";
import { FriendRowActions } from "./FriendRowActions";
import { useFriendRequests } from "./useFriendRequests";
import { UserRow } from "./UserRow";

const MAX_ROW_COUNT = 3;

/** The first received friend requests. Renders nothing when there are none. */
export function ReceivedRequestsPreview() {
  const { t } = useTranslation("friends");
  const senders = useFriendRequests().data?.received ?? [];

  if (senders.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionLabel title={t("list.sections.received")} style={styles.label} />
      {senders.slice(0, MAX_ROW_COUNT).map((sender) => (
        <UserRow
          key={sender.id}
          user={sender}
          actions={<FriendRowActions section="received" user={sender} />}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.gutter },
});
