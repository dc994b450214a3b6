import { StyleSheet, View } from "react-native";

import { useSessionStatus } from "../../src/auth/sessionStore";
import { SectionLabel } from "../../src/ui/SectionLabel";
import { spacing } from "../../src/ui/theme/tokens";
import { TestLogins } from "../toolbar/TestLogins";
import { closeDevMenu } from "./devMenuStore";

export function TestLoginsSection() {
  if (useSessionStatus() !== "signed-out") {
    return null;
  }
  return (
    <View>
      <SectionLabel title="Test logins" />
      <View style={styles.logins}>
        <TestLogins onSignIn={closeDevMenu} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  logins: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
