import { View } from "react-native";

import { createThemedStyles } from "../theme/createThemedStyles";
import { radii } from "../theme/tokens";
import { AvatarFrame, type AvatarProps } from "./AvatarFrame";
import { getUserAvatarUri } from "./generatedAvatars";
import { GeneratedImage } from "./GeneratedImage";

const PRESENCE_SIZE_RATIO = 0.3;
const MAX_PRESENCE_SIZE = 24;

interface UserAvatarProps extends AvatarProps {
  userId: string;
  isOnline?: boolean;
}

export function UserAvatar({
  userId,
  size,
  photoUrl,
  isOnline = false,
  style,
}: UserAvatarProps) {
  const styles = useStyles();
  const presenceSize = Math.min(
    Math.round(size * PRESENCE_SIZE_RATIO),
    MAX_PRESENCE_SIZE,
  );
  return (
    <View style={[{ width: size, height: size }, style]}>
      <AvatarFrame shape="circle" size={size} photoUrl={photoUrl}>
        <GeneratedImage uri={getUserAvatarUri(userId)} />
      </AvatarFrame>
      {isOnline && (
        <View
          style={[
            styles.presence,
            { width: presenceSize, height: presenceSize },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  presence: {
    position: "absolute",
    end: -1,
    bottom: -1,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.success.fill,
  },
}));
