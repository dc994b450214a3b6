import { StyleSheet, View } from "react-native";

import { AvatarFrame, type AvatarProps } from "./AvatarFrame";
import { getUserAvatarUri } from "./generatedAvatars";
import { GeneratedImage } from "./GeneratedImage";

const MAX_TILE_COUNT = 4;

interface GroupAvatarProps extends AvatarProps {
  memberIds: readonly string[];
}

/** Tiles the first four members in two columns. */
export function GroupAvatar({ memberIds, ...frameProps }: GroupAvatarProps) {
  const tileIds = memberIds.slice(0, MAX_TILE_COUNT);
  const splitIndex = Math.floor(tileIds.length / 2);
  const columns = [
    tileIds.slice(0, splitIndex),
    tileIds.slice(splitIndex),
  ].filter((column) => column.length > 0);

  return (
    <AvatarFrame shape="square" {...frameProps}>
      <View style={styles.grid}>
        {columns.map((column) => (
          <View key={column[0]} style={styles.column}>
            {column.map((userId) => (
              <GeneratedImage key={userId} uri={getUserAvatarUri(userId)} />
            ))}
          </View>
        ))}
      </View>
    </AvatarFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, flexDirection: "row", gap: 1 },
  column: { flex: 1, gap: 1 },
});
