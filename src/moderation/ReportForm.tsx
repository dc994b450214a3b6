import { useMutation } from "@tanstack/react-query";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { requestApi } from "../api/client";
import type { Schemas } from "../api/types";
import { showErrorToast } from "../connection/showErrorToast";
import { canContactUser } from "../friends/canContactUser";
import { confirmRelationshipChange } from "../friends/confirmRelationshipChange";
import { useRelationshipAction } from "../friends/useRelationshipAction";
import { useUserProfile } from "../friends/useUserProfile";
import { isolateText } from "../i18n/direction";
import { Button } from "../ui/Button";
import { showToast } from "../ui/overlays/toastStore";
import { SettingsGroup } from "../ui/settings/SettingsGroup";
import { SettingsRadioRow } from "../ui/settings/SettingsRadioRow";
import { SettingsSwitchRow } from "../ui/settings/SettingsSwitchRow";
import { spacing } from "../ui/theme/tokens";
import { closeReportSheet, type ReportTarget } from "./reportStore";

type ReportReason = Schemas["ReportReason"];

const REASONS: ReportReason[] = ["spam", "abuse", "other"];

export function ReportForm({ target }: { target: ReportTarget }) {
  const { t } = useTranslation("moderation");
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const [shouldBlock, setShouldBlock] = useState(false);
  const { data: author } = useUserProfile(target.authorId);
  const { runAction } = useRelationshipAction(target.authorId);
  const canBlock = author !== undefined && canContactUser(author);
  const { mutate, isPending } = useMutation({
    mutationFn: (reason: ReportReason) =>
      requestApi("post", "/reports", {
        body: { targetType: target.type, targetId: target.id, reason },
      }),
    onSuccess: () => {
      if (shouldBlock) {
        runAction("block");
      }
      closeReportSheet();
      showToast({ message: t("sent"), kind: "success" });
    },
    onError: showErrorToast,
  });

  async function confirmBlock(displayName: string) {
    if (await confirmRelationshipChange("block", displayName)) {
      runAction("block");
      closeReportSheet();
    }
  }

  return (
    <View style={styles.form}>
      <SettingsGroup>
        {REASONS.map((reason) => (
          <SettingsRadioRow
            key={reason}
            label={t(`reasons.${reason}.label`)}
            description={t(`reasons.${reason}.description`)}
            isSelected={reason === selectedReason}
            isDisabled={isPending}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </SettingsGroup>
      {canBlock && (
        <SettingsGroup>
          <SettingsSwitchRow
            icon={ProhibitIcon}
            label={t("alsoBlock", { name: isolateText(author.displayName) })}
            value={shouldBlock}
            isDisabled={isPending}
            onValueChange={setShouldBlock}
          />
        </SettingsGroup>
      )}
      <Button
        label={t("send")}
        isLoading={isPending}
        isDisabled={!selectedReason}
        onPress={() => selectedReason && mutate(selectedReason)}
      />
      {canBlock && target.type !== "user" && (
        <Button
          label={t("blockOnly")}
          variant="text"
          hue="danger"
          size="medium"
          isDisabled={isPending}
          onPress={() => void confirmBlock(author.displayName)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
