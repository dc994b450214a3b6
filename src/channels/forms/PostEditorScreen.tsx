import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RequestErrorBanner } from "../../connection/RequestErrorBanner";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { useDiscardConfirmation } from "../../ui/overlays/useDiscardConfirmation";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { TextInput } from "../../ui/TextInput";
import { spacing } from "../../ui/theme/tokens";
import { ChannelPhoto } from "../ChannelPhoto";
import { listCachedPosts } from "../data/postCache";
import { postKeys } from "../data/queryKeys";
import type { Channel } from "../data/types";
import { PostMediaField } from "./PostMediaField";
import { MAX_POST_LENGTH, usePostEditor } from "./usePostEditor";

/** Writes a new post, or edits the one that the route's `postId` names. */
export function PostEditorScreen({ channel }: { channel: Channel }) {
  const { t } = useTranslation(["channels", "common"]);
  const { postId } = useLocalSearchParams<{ postId?: string }>();
  const [post] = useState(() =>
    listCachedPosts(postKeys.all).find(({ id }) => id === postId),
  );
  const editor = usePostEditor(channel.id, post, () => router.back());
  const { excessLength, isSaving, media } = editor;
  useDiscardConfirmation(
    editor.hasChanges && (!isSaving || media.upload !== null),
  );

  return (
    <Screen
      isPadded
      header={
        <ScreenHeader
          hasDivider
          leading={<ChannelPhoto channel={channel} size={40} />}
          title={t(post ? "post.edit" : "post.new")}
          subtitle={channel.name}
        />
      }
      footer={
        <>
          {excessLength > 0 && (
            <Banner
              hue="danger"
              message={t("editor.tooLong", {
                max: MAX_POST_LENGTH,
                excessLength,
              })}
            />
          )}
          <RequestErrorBanner error={editor.requestError} />
          <View style={styles.toolbar}>
            <View style={styles.media}>
              <PostMediaField media={media} />
            </View>
            <Button
              label={t(post ? "common:save" : "editor.submit")}
              size="medium"
              isLoading={isSaving}
              isDisabled={!editor.canSubmit}
              onPress={editor.submitPost}
              style={styles.submitButton}
            />
          </View>
        </>
      }
    >
      <TextInput
        multiline
        autoFocus
        aria-label={t("editor.label")}
        placeholder={t("editor.placeholder")}
        readOnly={isSaving}
        value={editor.text}
        onChangeText={editor.setText}
        style={styles.input}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, paddingVertical: spacing.lg, verticalAlign: "top" },
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
  },
  media: { flexGrow: 1, maxWidth: "100%" },
  submitButton: { minWidth: 96 },
});
