import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../ui/theme/tokens";
import { PendingFileTile, StagedFileTile } from "./StagedFileTile";
import type { StagedAttachments } from "./useStagedAttachments";

/** The row above a composer's input. Renders nothing without attachments. */
export function StagedAttachmentList({
  attachments,
}: {
  attachments: StagedAttachments;
}) {
  const { files, isPicking, removeFile } = attachments;

  if (files.length === 0 && !isPicking) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    >
      {files.map((file) => (
        <StagedFileTile
          key={file.uri}
          file={file}
          onRemove={() => removeFile(file)}
        />
      ))}
      {isPicking && <PendingFileTile />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: 10, paddingBottom: spacing.xs },
});
