import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { updateSession } from "../auth/session";
import { RequestErrorBanner } from "../connection/RequestErrorBanner";
import { ProfileFields } from "../profile/ProfileFields";
import { ProfilePhotoEditor } from "../profile/ProfilePhotoEditor";
import { useProfileForm } from "../profile/useProfileForm";
import { Button } from "../ui/Button";
import { useAndroidBack } from "../ui/overlays/useAndroidBack";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { spacing } from "../ui/theme/tokens";
import { StepHeading } from "./StepHeading";

function returnToLanguageStep() {
  void updateSession({ onboardingStep: "language" });
}

function completeOnboarding() {
  void updateSession({ onboardingStep: null });
}

export function ProfileSetupScreen() {
  const { t } = useTranslation("auth");
  const form = useProfileForm({ onSaved: completeOnboarding });
  useAndroidBack(true, returnToLanguageStep);

  return (
    <Screen
      isScrollable
      isPadded
      header={<ScreenHeader onBack={returnToLanguageStep} />}
      footer={
        <>
          <RequestErrorBanner error={form.requestError} />
          <Button
            label={t("profileSetup.submit")}
            isLoading={form.isSaving}
            onPress={form.submitForm}
          />
        </>
      }
      style={styles.content}
    >
      <StepHeading
        illustration={<ProfilePhotoEditor size={88} />}
        title={t("profileSetup.title")}
        description={t("profileSetup.description")}
      />
      <ProfileFields form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xxl } });
