import { WrenchIcon } from "phosphor-react-native/src/icons/Wrench";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { useSessionStatus } from "../../src/auth/sessionStore";
import { Chip } from "../../src/ui/Chip";
import { createThemedStyles } from "../../src/ui/theme/createThemedStyles";
import { spacing } from "../../src/ui/theme/tokens";
import { isOfflineSimulated, useDevSettingsStore } from "../devSettingsStore";
import { openDevMenu } from "../menu/devMenuStore";
import { SignInCode } from "./SignInCode";
import { TestLogins } from "./TestLogins";

export function DevToolbar() {
  const styles = useStyles();
  const isSignedOut = useSessionStatus() === "signed-out";
  const isOffline = useDevSettingsStore(isOfflineSimulated);

  return (
    <SafeAreaView role="toolbar" edges={["top"]} style={styles.toolbar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.items}
      >
        <Chip
          label={isOffline ? "Dev: no network" : "Dev"}
          icon={WrenchIcon}
          hue="warning"
          onPress={openDevMenu}
        />
        {isSignedOut && (
          <>
            <SignInCode />
            <TestLogins />
          </>
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  items: {
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
}));
