import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "../../src/ui/Button";
import { useAndroidBack } from "../../src/ui/overlays/useAndroidBack";
import { TabHeader } from "../../src/ui/TabHeader";
import { createThemedStyles } from "../../src/ui/theme/createThemedStyles";
import { spacing } from "../../src/ui/theme/tokens";
import { CallMediaSection } from "../calls/CallMediaSection";
import { LocationSection } from "../discovery/LocationSection";
import { NotificationsSection } from "../notifications/NotificationsSection";
import { AddressBookSection } from "./AddressBookSection";
import { closeDevMenu } from "./devMenuStore";
import { NetworkSection } from "./NetworkSection";
import { PermissionsSection } from "./PermissionsSection";
import { TestLoginsSection } from "./TestLoginsSection";

export function DevMenu() {
  const styles = useStyles();
  useAndroidBack(true, closeDevMenu);

  return (
    <SafeAreaView aria-modal style={styles.menu}>
      <TabHeader
        title="Dev menu"
        action={<Button label="Done" size="small" onPress={closeDevMenu} />}
      />
      <ScrollView contentContainerStyle={styles.sections}>
        <TestLoginsSection />
        <NetworkSection />
        <CallMediaSection />
        <LocationSection />
        <AddressBookSection />
        <NotificationsSection />
        <PermissionsSection />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  menu: { position: "absolute", inset: 0, backgroundColor: colors.background },
  sections: { gap: spacing.xl, padding: spacing.gutter },
}));
