import { useState } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import { type Call, getParties } from "../call";
import { SELF_VIEW_SIZE } from "./ParticipantTile";
import { PeerTile } from "./PeerTile";
import { SelfTile } from "./SelfTile";

const SELF_VIEW_BORDER_WIDTH = 2;
/** A shorter conference grid has one row, so that each tile has room for its avatar. */
const MIN_TWO_ROW_HEIGHT = 204;

/** One peer fills the grid under a small self view; two peers share a row above the user. */
export function ParticipantGrid({ call }: { call: Call }) {
  const styles = useStyles();
  const peers = getParties(call);
  const isConference = peers.length > 1;
  const [height, setHeight] = useState(Infinity);
  const isSingleRow = isConference && height < MIN_TWO_ROW_HEIGHT;
  const conferenceTileSize = isSingleRow ? "small" : "medium";

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.grid, isSingleRow && styles.singleRow]}
    >
      <View style={[styles.peers, isSingleRow && styles.singleRowPeers]}>
        {peers.map((peer) => (
          <PeerTile
            key={peer.id}
            call={call}
            peer={peer}
            size={isConference ? conferenceTileSize : "large"}
          />
        ))}
      </View>
      <View style={isConference ? styles.ownTile : styles.selfView}>
        <SelfTile
          call={call}
          size={isConference ? conferenceTileSize : "small"}
          hasName={isConference}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flex: 1, gap: spacing.md, overflow: "hidden" },
  peers: { flex: 5, flexDirection: "row", gap: spacing.md },
  ownTile: { flex: 4 },
  singleRow: { flexDirection: "row" },
  // Two tiles as wide as the user's, and the gap between them.
  singleRowPeers: { flex: 8, flexBasis: spacing.md },
  selfView: {
    position: "absolute",
    // Toasts appear at the top.
    bottom: spacing.md,
    end: spacing.md,
    // Shrinks with the grid, so that it does not cover the peer's avatar.
    height: "30%",
    minHeight: 96,
    maxHeight: SELF_VIEW_SIZE.height,
    aspectRatio: SELF_VIEW_SIZE.width / SELF_VIEW_SIZE.height,
    borderWidth: SELF_VIEW_BORDER_WIDTH,
    borderRadius: radii.card + SELF_VIEW_BORDER_WIDTH,
    borderColor: colors.background,
  },
}));
