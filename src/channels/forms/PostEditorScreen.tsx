import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RequestErrorBanner } from "../../connection/RequestErrorBanner";
import { countCodePoints, hasVisibleCharacter, normalizeText } from "../../i18n/userInput";
import { useDiscardConfirmation } from "../../profile/useDiscardConfirmation";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { TextInput } from "../../ui/TextInput";
import { spacing } from "../../ui/theme/tokens";
import { ChannelPhoto } from "../ChannelPhoto";
import { createPost, updatePost } from "../data/actions";
import { listCachedPosts } from "../data/postCache";
import { postKeys } from "../data/queryKeys";
import type { Channel } from "../data/types";

const MAX_POST_LENGTH = 8000;

/** Writes a new post, or edits the one that the route's `postId` names. */
export function PostEditorScreen({ channel }: { channel: Channel }) {
  const { t } = useTranslation(["channels", "common"]);
  const { postId } = useLocalSearchParams<{ postId?: string }>();
  const [post] = useState(() => listCachedPosts(postKeys.all).find(({ id }) => id === postId));
  // Kept across attempts, so that a retry after a lost response cannot post twice.
  const [newPostId] = useState(randomUUID);
  const [text, setText] = useState(post?.body ?? "");

  const body = hasVisibleCharacter(text) ? normalizeText(text) : "";
  const excessLength = countCodePoints(body) - MAX_POST_LENGTH;
  const hasChanges = body !== (post?.body ?? "");

  const save = useMutation({
    mutationFn: async () => {
      const savedPost = post ?? (await createPost(channel.id, { id: newPostId, body }));
      // A new post differs when an earlier attempt reached the server and the draft changed since.
      if (savedPost.body !== body) {
        await updatePost(savedPost.id, { body });
      }
    },
  });
  const isSaving = save.isPending || save.isSuccess;
  useDiscardConfirmation(hasChanges && !isSaving);

  return (
    <Screen
      isPadded
      header={<ScreenHeader hasDivider leading={<ChannelPhoto channel={channel} size={40} />} title={t(post ? "post.edit" : "post.new")} subtitle={channel.name} />}
      footer={
        <>
          {excessLength > 0 && <Banner hue="danger" message={t("editor.tooLong", { max: MAX_POST_LENGTH, excessLength })} />}
          <RequestErrorBanner error={save.error} />
          <View style={styles.toolbar}>
            <Button
              label={t(post ? "common:save" : "editor.submit")}
              size="medium"
              isLoading={isSaving}
              isDisabled={!hasChanges || body === "" || excessLength > 0}
              onPress={() => save.mutate(undefined, { onSuccess: () => router.back() })}
              style={styles.submitButton}
            />
          </View>
        </>
      }
    >
      <TextInput multiline autoFocus aria-label={t("editor.label")} placeholder={t("editor.placeholder")} readOnly={isSaving} value={text} onChangeText={setText} style={styles.input} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, paddingVertical: spacing.lg, verticalAlign: "top" },
  toolbar: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  submitButton: { minWidth: 112, marginStart: "auto" },
});
