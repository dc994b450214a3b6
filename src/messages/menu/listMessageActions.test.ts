import { canDeleteForAll, listMessageActions } from "./listMessageActions";

const PRIVATE_ACCESS = { isGroup: false, isAdmin: false, isReadOnly: false };
const EXPIRED_TIMESTAMP = new Date(
  Date.now() - 25 * 60 * 60 * 1000,
).toISOString();

function createMessage(fields) {
  return {
    kind: "text",
    body: "hi",
    sequence: 1,
    status: "sent",
    reactions: [],
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

test.each([
  ["an incoming message", {}, {}, "reply copy forward report delete"],
  [
    "an own message",
    { isOutgoing: true },
    {},
    "reply copy edit forward delete",
  ],
  [
    "an own message after 24 hours",
    { isOutgoing: true, createdAt: EXPIRED_TIMESTAMP },
    {},
    "reply copy forward delete",
  ],
  [
    "an own group message",
    { isOutgoing: true },
    { isGroup: true },
    "reply copy edit forward readBy delete",
  ],
  [
    "a message that is being sent",
    { isOutgoing: true, sequence: null, status: "sending" },
    {},
    "copy",
  ],
  ["a deleted message", { deletedForAll: true, body: null }, {}, "delete"],
  ["a call", { kind: "call", body: null }, {}, "delete"],
  [
    "a message of a read-only conversation",
    {},
    { isReadOnly: true },
    "copy forward delete",
  ],
  [
    "a blocked user's message",
    {},
    { isPeerBlocked: true },
    "copy forward report delete",
  ],
])("the menu of %s lists its actions", (_subject, fields, access, expected) => {
  const actions = listMessageActions(createMessage(fields), {
    ...PRIVATE_ACCESS,
    ...access,
  });

  expect(actions.join(" ")).toBe(expected);
});

test.each([
  ["the sender within 24 hours", true, { isOutgoing: true }, {}],
  [
    "the sender after 24 hours",
    false,
    { isOutgoing: true, createdAt: EXPIRED_TIMESTAMP },
    {},
  ],
  ["another member", false, { isOutgoing: false }, { isGroup: true }],
  [
    "a group's admin at any age",
    true,
    { createdAt: EXPIRED_TIMESTAMP },
    { isGroup: true, isAdmin: true },
  ],
])(
  "deleting for all by %s is allowed: %s",
  (_subject, expected, fields, access) => {
    expect(
      canDeleteForAll(createMessage(fields), { ...PRIVATE_ACCESS, ...access }),
    ).toBe(expected);
  },
);
