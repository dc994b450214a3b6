import { router, useLocalSearchParams } from "expo-router";
import { PhonePlusIcon } from "phosphor-react-native/src/icons/PhonePlus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CalleePickerSheet } from "../calls/CalleePickerSheet";
import { CallHistoryList } from "../calls/history/CallHistoryList";
import { useStartCall } from "../calls/useStartCall";
import { ConnectionBanner } from "../connection/ConnectionBanner";
import { BalanceButton } from "../credit/BalanceButton";
import { Keypad } from "../dialer/Keypad";
import { openKeypad } from "../dialer/openKeypad";
import { IconButton } from "../ui/IconButton";
import { Screen } from "../ui/Screen";
import { SegmentedControl } from "../ui/SegmentedControl";
import { TabHeader } from "../ui/TabHeader";
import { spacing } from "../ui/theme/tokens";
import { ContactsSegment } from "./ContactsSegment";

const SEGMENTS = ["recent", "contacts", "keypad"] as const;

export function CallsScreen() {
  const { t } = useTranslation(["dialer", "calls", "shell"]);
  const startCall = useStartCall();
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment = SEGMENTS.find((name) => name === params.segment) ?? "recent";
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);

  return (
    <Screen
      header={
        <TabHeader
          title={t("shell:tabs.calls")}
          action={
            <View style={styles.actions}>
              <IconButton
                icon={PhonePlusIcon}
                label={t("calls:newCall")}
                variant="soft"
                hue="accent"
                size="small"
                weight="fill"
                onPress={openPicker}
              />
              <BalanceButton />
            </View>
          }
        />
      }
    >
      <ConnectionBanner style={styles.banner} />
      <SegmentedControl
        segments={SEGMENTS.map((value) => ({
          value,
          label: t(`segments.${value}`),
        }))}
        value={segment}
        onChange={(value) => router.setParams({ segment: value })}
        style={styles.segments}
      />
      {segment === "recent" && <CallHistoryList onNewCall={openPicker} />}
      {segment === "contacts" && <ContactsSegment />}
      {segment === "keypad" && <Keypad />}
      <CalleePickerSheet
        hasCallButtons
        isOpen={isPickerOpen}
        title={t("calls:newCall")}
        onClose={() => setIsPickerOpen(false)}
        onSelect={startCall}
        onSelectNumber={({ phone }) => openKeypad(phone ?? "")}
        emptyAction={{
          label: t("findFriends", { ns: "conversations" }),
          onPress: () => {
            setIsPickerOpen(false);
            router.navigate("/discover");
          },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  banner: { marginBottom: spacing.md },
  segments: { marginHorizontal: spacing.gutter, marginBottom: 6 },
});
