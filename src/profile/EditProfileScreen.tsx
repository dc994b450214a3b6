import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RequestErrorBanner } from "../connection/RequestErrorBanner";
import { Button } from "../ui/Button";
import { showToast } from "../ui/overlays/toastStore";
import { useDiscardConfirmation } from "../ui/overlays/useDiscardConfirmation";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { spacing } from "../ui/theme/tokens";
import { ProfileFields } from "./ProfileFields";
import { ProfilePhotoEditor } from "./ProfilePhotoEditor";
import { useProfileForm } from "./useProfileForm";

export function EditProfileScreen() {
  const { t } = useTranslation(["profile", "common"]);
  const form = useProfileForm({
    onSaved: () => {
      showToast({ message: t("saved"), kind: "success" });
      router.back();
    },
  });
  useDiscardConfirmation(form.hasChanges && !form.isSaving);

  return (
    <Screen
      isScrollable
      isPadded
      header={<ScreenHeader title={t("edit")} />}
      footer={
        <>
          <RequestErrorBanner error={form.requestError} />
          <Button
            label={t("common:save")}
            isLoading={form.isSaving}
            isDisabled={!form.hasChanges}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <View style={styles.avatar}>
        <ProfilePhotoEditor size={104} />
      </View>
      <ProfileFields form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", paddingVertical: spacing.xl },
});
