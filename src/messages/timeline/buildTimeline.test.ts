import { buildTimeline } from "./buildTimeline";

function createMessage(id, createdAt, senderId = "ana") {
  return { id, createdAt, senderId };
}

function getGroupEndIds(items) {
  return items.filter((item) => item.isLastInGroup).map((item) => item.key);
}

test("each local day starts with a date separator", () => {
  const messages = [
    createMessage("1", "2027-01-08T23:58"),
    createMessage("2", "2027-01-08T23:59"),
    createMessage("3", "2027-01-09T00:00"),
  ];

  const items = buildTimeline(messages);

  expect(items.map((item) => item.type)).toEqual([
    "date",
    "message",
    "message",
    "date",
    "message",
  ]);
});

test("a sender's messages within five minutes form one group", () => {
  const messages = [
    createMessage("1", "2027-01-09T09:00"),
    createMessage("2", "2027-01-09T09:05"),
  ];

  expect(getGroupEndIds(buildTimeline(messages))).toEqual(["2"]);
});

test.each([
  ["a longer interval", "2027-01-09T09:00", "2027-01-09T09:06", "ana"],
  ["another sender", "2027-01-09T09:00", "2027-01-09T09:01", "sam"],
  ["midnight", "2027-01-08T23:59", "2027-01-09T00:00", "ana"],
])(
  "%s ends a group",
  (_cause, firstCreatedAt, secondCreatedAt, secondSenderId) => {
    const messages = [
      createMessage("1", firstCreatedAt),
      createMessage("2", secondCreatedAt, secondSenderId),
    ];

    expect(getGroupEndIds(buildTimeline(messages))).toEqual(["1", "2"]);
  },
);

test("prepending a page leaves the existing items unchanged", () => {
  const latestPage = [
    createMessage("2", "2027-01-09T09:01"),
    createMessage("3", "2027-01-09T09:02"),
  ];
  const existingItems = buildTimeline(latestPage, { hasOlder: true });

  const items = buildTimeline(
    [createMessage("1", "2027-01-09T09:00"), ...latestPage],
    { pageStartIds: ["2"] },
  );

  expect(items.slice(-existingItems.length)).toEqual(existingItems);
});

test("the unread separator precedes the first unread message and splits its group", () => {
  const messages = [1, 2].map((sequence) => ({
    ...createMessage(String(sequence), "2027-01-09T09:00"),
    sequence,
  }));

  const items = buildTimeline(messages, { firstUnreadSequence: 2 });

  expect(items.map((item) => item.key)).toEqual(["date:1", "1", "unread", "2"]);
  expect(getGroupEndIds(items)).toEqual(["1", "2"]);
});

test("a message after its sender's system message starts a group", () => {
  const systemMessage = {
    ...createMessage("1", "2027-01-09T09:00"),
    kind: "system",
  };

  const items = buildTimeline([
    systemMessage,
    createMessage("2", "2027-01-09T09:00"),
  ]);

  expect(items.at(-1).isFirstInGroup).toBe(true);
});
