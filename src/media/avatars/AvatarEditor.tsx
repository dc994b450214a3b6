import { useMutation } from "@tanstack/react-query";
import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { showErrorToast } from "../../connection/showErrorToast";
import { useServices } from "../../services/useServices";
import { Icon } from "../../ui/Icon";
import {
  type SheetAction,
  showActionSheet,
} from "../../ui/overlays/actionSheetStore";
import { ScalePressable } from "../../ui/ScalePressable";
import { Spinner } from "../../ui/Spinner";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii } from "../../ui/theme/tokens";
import { requestCameraAccess } from "../attachments/requestCameraAccess";
import { stageFile } from "../attachments/stageFile";
import { uploadMedia } from "../uploadMedia";

interface AvatarEditorProps {
  hasPhoto: boolean;
  isDisabled?: boolean;
  /** Receives the uploaded photo's key, or null for removal. A rejection is shown as a toast. */
  onChange: (avatarKey: string | null) => unknown;
  /** The avatar. */
  children: ReactNode;
}

export function AvatarEditor({
  hasPhoto,
  isDisabled = false,
  onChange,
  children,
}: AvatarEditorProps) {
  const { t } = useTranslation("media");
  const styles = useStyles();
  const { files, mediaPicker, permissions } = useServices();

  async function replacePhoto(source: "camera" | "library") {
    if (
      source === "camera" &&
      !(await requestCameraAccess(permissions, "image"))
    ) {
      return;
    }
    const [photo] = await mediaPicker.pickSquarePhoto(source);
    if (photo) {
      const { mediaKey } = await uploadMedia(
        files,
        await stageFile(files, photo),
      );
      await onChange(mediaKey);
    }
  }

  const replacement = useMutation({
    mutationFn: replacePhoto,
    onError: showErrorToast,
  });
  const removal = useMutation({
    mutationFn: async () => onChange(null),
    onError: showErrorToast,
  });
  const isPending = replacement.isPending || removal.isPending;
  const label = t(hasPhoto ? "avatar.change" : "avatar.add");

  function showActions() {
    const actions: SheetAction[] = [
      {
        icon: ImagesIcon,
        label: t("avatar.choose"),
        onPress: () => replacement.mutate("library"),
      },
      {
        icon: CameraIcon,
        label: t("sources.image"),
        onPress: () => replacement.mutate("camera"),
      },
    ];
    if (hasPhoto) {
      actions.push({
        icon: TrashIcon,
        label: t("avatar.remove"),
        isDestructive: true,
        onPress: () => removal.mutate(),
      });
    }
    showActionSheet({ title: label, actions });
  }

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={showActions}
      style={styles.editor}
    >
      {children}
      <View style={[styles.badge, isPending && styles.pendingBadge]}>
        {isPending ? (
          <Spinner />
        ) : (
          <Icon icon={CameraIcon} size={16} tone="onAccent" weight="fill" />
        )}
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  editor: { alignSelf: "center" },
  badge: {
    position: "absolute",
    end: -4,
    bottom: -4,
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.accent.fill,
  },
  pendingBadge: { backgroundColor: colors.raised },
}));
