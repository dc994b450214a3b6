import { TranslateIcon } from "phosphor-react-native/src/icons/Translate";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { updateSession } from "../auth/session";
import { useCurrentUser } from "../auth/sessionStore";
import { LanguageList } from "../settings/LanguageList";
import { Button } from "../ui/Button";
import { IconCircle } from "../ui/IconCircle";
import { Screen } from "../ui/Screen";
import { SCREEN_HEADER_HEIGHT, spacing } from "../ui/theme/tokens";
import { StepHeading } from "./StepHeading";

export function LanguageStepScreen() {
  const { t } = useTranslation(["auth", "common"]);
  const { isProfileComplete } = useCurrentUser();

  function completeStep() {
    void updateSession({
      onboardingStep: isProfileComplete ? null : "profile-setup",
    });
  }

  return (
    <Screen
      isScrollable
      isPadded
      footer={<Button label={t("common:continue")} onPress={completeStep} />}
      style={styles.content}
    >
      <StepHeading
        illustration={<IconCircle icon={TranslateIcon} size={88} />}
        title={t("languageStep.title")}
        description={t("languageStep.description")}
      />
      <LanguageList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The top padding aligns the heading with those of the steps that have a header.
  content: { gap: spacing.xxl, paddingTop: SCREEN_HEADER_HEIGHT },
});
