import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConnectionBanner } from "../connection/ConnectionBanner";
import { Button } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { TabHeader } from "../ui/TabHeader";
import { CalleePickerSheet } from "./CalleePickerSheet";
import { CallHistoryList } from "./history/CallHistoryList";
import { useStartCall } from "./useStartCall";

export function CallsScreen() {
  const { t } = useTranslation(["calls", "shell"]);
  const startCall = useStartCall();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);

  return (
    <Screen
      header={
        <TabHeader
          title={t("shell:tabs.calls")}
          action={
            <Button
              label={t("newCall")}
              icon={PlusIcon}
              size="small"
              onPress={openPicker}
            />
          }
        />
      }
    >
      <ConnectionBanner />
      <CallHistoryList onNewCall={openPicker} />
      <CalleePickerSheet
        isOpen={isPickerOpen}
        title={t("newCall")}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(user) => startCall(user, "app_voice")}
      />
    </Screen>
  );
}
