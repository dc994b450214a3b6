import { View } from "react-native";

import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import { type Call, getParties } from "../call";
import { PeerTile } from "./PeerTile";
import { SelfTile } from "./SelfTile";

const SELF_VIEW_BORDER_WIDTH = 2;

/** One peer fills the grid under a small self view; two peers share a row above the user. */
export function ParticipantGrid({ call }: { call: Call }) {
  const styles = useStyles();
  const peers = getParties(call);
  const isConference = peers.length > 1;

  return (
    <View style={styles.grid}>
      <View style={styles.peers}>
        {peers.map((peer) => (
          <PeerTile
            key={peer.id}
            call={call}
            peer={peer}
            size={isConference ? "medium" : "large"}
          />
        ))}
      </View>
      <View style={isConference ? styles.ownRow : styles.selfView}>
        <SelfTile call={call} size={isConference ? "medium" : "small"} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flex: 1, gap: spacing.md, overflow: "hidden" },
  peers: { flex: 5, flexDirection: "row", gap: spacing.md },
  ownRow: { flex: 4 },
  selfView: {
    position: "absolute",
    top: spacing.md,
    end: spacing.md,
    // Shrinks with the grid, so that it does not cover the peer's avatar.
    height: "30%",
    minHeight: 96,
    maxHeight: 156,
    aspectRatio: 116 / 156,
    borderWidth: SELF_VIEW_BORDER_WIDTH,
    borderRadius: radii.card + SELF_VIEW_BORDER_WIDTH,
    borderColor: colors.background,
  },
}));
