import type { ServerMessage } from "./types";

type Reactions = ServerMessage["reactions"];

/** A user has at most one reaction to a message. A null `emoji` removes it. */
export function replaceReaction(
  reactions: Reactions,
  userId: string,
  emoji: string | null,
): Reactions {
  const userIdsByEmoji = new Map(
    reactions.map((reaction) => [
      reaction.emoji,
      reaction.userIds.filter((id) => id !== userId),
    ]),
  );
  if (emoji !== null) {
    userIdsByEmoji.set(emoji, [...(userIdsByEmoji.get(emoji) ?? []), userId]);
  }
  return Array.from(userIdsByEmoji, ([emoji, userIds]) => ({
    emoji,
    userIds,
  })).filter(({ userIds }) => userIds.length > 0);
}
