import { useMutation } from "@tanstack/react-query";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { type ComponentRef, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";

import { showErrorToast } from "../connection/showErrorToast";
import type { Conversation } from "../conversations/data/types";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Sheet } from "../ui/overlays/Sheet";
import { durations, spacing } from "../ui/theme/tokens";
import { validateGroupTitle } from "./groupRules";
import { GroupTitleField } from "./GroupTitleField";
import { updateGroup } from "./requests";

export function RenameGroupButton({ group }: { group: Conversation }) {
  const { t } = useTranslation("groups");
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon={PencilSimpleIcon}
        label={t("rename")}
        variant="soft"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t("rename")}>
        <RenameForm group={group} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}

// The state lives inside the sheet: its portal would deliver each keystroke one render late.
function RenameForm({
  group,
  onSaved,
}: {
  group: Conversation;
  onSaved: () => void;
}) {
  const { t } = useTranslation("common");
  const [title, setTitle] = useState(group.title ?? "");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: () => updateGroup(group.id, { title }),
    onSuccess: onSaved,
    onError: showErrorToast,
  });

  // Focusing the field while the sheet is still off screen would scroll the sheet's container.
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  useEffect(() => {
    const timer = setTimeout(
      () => inputRef.current?.focus(),
      durations.sheetMs,
    );
    return () => clearTimeout(timer);
  }, []);

  function submitForm() {
    setIsSubmitted(true);
    if (!validateGroupTitle(title)) {
      mutate();
    }
  }

  return (
    <>
      <GroupTitleField
        ref={inputRef}
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={submitForm}
        isSubmitted={isSubmitted}
        style={styles.field}
      />
      <Button label={t("save")} isLoading={isPending} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({ field: { marginBottom: spacing.lg } });
