import type { Schemas } from "../../api/types";
import type { Message } from "../data/types";

type Member = Schemas["MemberResponse"];

const RECEIPT_STATUSES = ["read", "delivered", "sent"] as const;

function getReceiptStatus(
  member: Member,
  sequence: number,
): (typeof RECEIPT_STATUSES)[number] {
  if (member.lastReadSequence >= sequence) {
    return "read";
  }
  return member.lastDeliveredSequence >= sequence ? "delivered" : "sent";
}

/** Groups the recipients of `message`. Members who joined later never received it. */
export function groupMembersByReceipt(members: Member[], message: Message) {
  const sequence = message.sequence ?? Infinity;
  const recipients = members.filter(
    ({ user, joinedSequence }) =>
      user.id !== message.senderId && joinedSequence <= sequence,
  );
  return RECEIPT_STATUSES.map((status) => ({
    status,
    users: recipients
      .filter((member) => getReceiptStatus(member, sequence) === status)
      .map(({ user }) => user),
  }));
}

export function groupMembersByReaction(members: Member[], message: Message) {
  const users = members.map(({ user }) => user);
  return message.reactions.map(({ emoji, userIds }) => ({
    emoji,
    users: users.filter(({ id }) => userIds.includes(id)),
  }));
}
