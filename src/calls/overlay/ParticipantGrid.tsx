import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../ui/theme/tokens";
import { type Call, isLive } from "../call";
import { getPeerStatus } from "../callStatus";
import { useCallStore } from "../callStore";
import { ParticipantTile } from "./ParticipantTile";

/** One peer fills the grid under a small self view; two peers share a row above the user. */
export function ParticipantGrid({ call }: { call: Call }) {
  const { t } = useTranslation("calls");
  const connectionStatuses = useCallStore((state) => state.connectionStatuses);
  const isMuted = useCallStore((state) => state.isMuted);
  const peers = call.peers.filter(isLive);
  const isConference = peers.length > 1;

  return (
    <View style={styles.grid}>
      <View style={styles.peers}>
        {peers.map((peer) => (
          <ParticipantTile
            key={peer.id}
            participant={peer}
            name={peer.user.displayName}
            status={getPeerStatus(peer, connectionStatuses)}
            size={isConference ? "medium" : "large"}
          />
        ))}
      </View>
      <View style={isConference ? styles.ownRow : styles.selfView}>
        <ParticipantTile
          participant={{ ...call.ownParticipant, isMuted }}
          name={t("you")}
          status={call.ownParticipant.isHeld ? "held" : "connected"}
          size={isConference ? "medium" : "small"}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: spacing.md },
  peers: { flex: 5, flexDirection: "row", gap: spacing.md },
  ownRow: { flex: 4 },
  selfView: {
    position: "absolute",
    top: spacing.md,
    end: spacing.md,
    width: 116,
    height: 156,
  },
});
