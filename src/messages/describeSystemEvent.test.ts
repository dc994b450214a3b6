import { setLanguage } from "../i18n/languageStore";
import { createTestServices } from "../testing/createTestServices";
import {
  createCurrentUser,
  startTestSession,
} from "../testing/startTestSession";
import { describeSystemEvent } from "./describeSystemEvent";

const currentUser = createCurrentUser();
const [ana, kenji, ...otherUsers] = [
  "Ana",
  "Kenji",
  "Leila",
  "Omar",
  "Dewi",
  "Linh",
].map((name) => ({ id: name, displayName: name }));

function getDescription(type, actor, users) {
  return describeSystemEvent({ type, users, title: "Lunch" }, actor).replace(
    /[\u2068\u2069]/g,
    "",
  );
}

beforeEach(() => startTestSession(createTestServices()));

test.each([
  ["You created “Lunch”", "group_created", currentUser, []],
  ["Ana added you", "members_added", ana, [currentUser]],
  [
    "Ana added Kenji, Leila, Omar and 2 more",
    "members_added",
    ana,
    [kenji, ...otherUsers],
  ],
  ["Kenji is no longer an admin", "admin_revoked", currentUser, [kenji]],
  ["The group was changed", "future_event", ana, []],
])("%s describes %s", (expected, type, actor, users) => {
  expect(getDescription(type, actor, users)).toBe(expected);
});

test("an event is described in the reader's language", () => {
  setLanguage("ar");

  expect(getDescription("member_removed", currentUser, [ana])).toBe("أزلت Ana");
});
