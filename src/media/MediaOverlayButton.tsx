import { use } from "react";

import { Icon, type IconWeight } from "../ui/Icon";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { radii } from "../ui/theme/tokens";
import { useTheme } from "../ui/theme/useTheme";
import { MediaHostContext } from "./MediaHostContext";
import { ProgressRing } from "./ProgressRing";
import type { MediaAction } from "./useTransferAction";

const DIAMETER = 52;

/** The round control in the center of a photo or video. */
export function MediaOverlayButton({
  icon,
  label,
  progress,
  onPress,
  weight = "bold",
}: MediaAction & { weight?: IconWeight }) {
  const { Pressable } = use(MediaHostContext);
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={styles.button}
    >
      {progress !== undefined && (
        <ProgressRing
          progress={progress}
          size={DIAMETER}
          color={colors.onMedia}
        />
      )}
      <Icon icon={icon} size={20} tone="onMedia" weight={weight} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
