import { use } from "react";
import { StyleSheet, View } from "react-native";

import { AvatarFrame, type AvatarProps } from "./AvatarFrame";
import { AvatarPhotoContext } from "./AvatarPhotoContext";
import { getUserAvatarUri } from "./generatedAvatars";
import { GeneratedImage } from "./GeneratedImage";

const MAX_TILE_COUNT = 4;

interface GroupAvatarProps extends AvatarProps {
  members: readonly { id: string; avatarUrl?: string | null }[];
}

/** Tiles the first four members in two columns. */
export function GroupAvatar({ members, ...frameProps }: GroupAvatarProps) {
  const Photo = use(AvatarPhotoContext);
  const tiles = members.slice(0, MAX_TILE_COUNT);
  const splitIndex = Math.floor(tiles.length / 2);
  const columns = [tiles.slice(0, splitIndex), tiles.slice(splitIndex)].filter(
    (column) => column.length > 0,
  );

  return (
    <AvatarFrame shape="square" {...frameProps}>
      <View style={styles.grid}>
        {columns.map((column) => (
          <View key={column[0]?.id} style={styles.column}>
            {column.map(({ id, avatarUrl }) => (
              <View key={id} style={styles.tile}>
                <GeneratedImage uri={getUserAvatarUri(id)} />
                {avatarUrl ? <Photo url={avatarUrl} /> : null}
              </View>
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
  tile: { flex: 1 },
});
