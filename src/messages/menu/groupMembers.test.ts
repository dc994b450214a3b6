import { groupMembersByReceipt } from "./groupMembers";

function createMember(id, { joined = 1, delivered = 0, read = 0 }) {
  return {
    user: { id },
    joinedSequence: joined,
    lastDeliveredSequence: delivered,
    lastReadSequence: read,
  };
}

test("recipients are grouped by receipt, without the sender and later members", () => {
  const members = [
    createMember("sender", { delivered: 5, read: 5 }),
    createMember("reader", { delivered: 5, read: 5 }),
    createMember("receiver", { delivered: 5, read: 4 }),
    createMember("offline", { delivered: 4 }),
    createMember("later", { joined: 6, delivered: 6, read: 6 }),
  ];

  const groups = groupMembersByReceipt(members, {
    senderId: "sender",
    sequence: 5,
  });

  expect(groups).toEqual([
    { status: "read", users: [{ id: "reader" }] },
    { status: "delivered", users: [{ id: "receiver" }] },
    { status: "sent", users: [{ id: "offline" }] },
  ]);
});
