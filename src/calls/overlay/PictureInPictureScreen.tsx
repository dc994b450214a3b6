import { View } from "react-native";

import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import type { Call } from "../call";
import { getFeaturedPeer, PeerTile } from "./PeerTile";

/** What Android shows in its picture-in-picture window, which contains the whole app. */
export function PictureInPictureScreen({ call }: { call: Call }) {
  const styles = useStyles();
  const peer = getFeaturedPeer(call);
  return (
    <View style={styles.screen}>
      {peer && <PeerTile call={call} peer={peer} size="small" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
