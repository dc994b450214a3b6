import { createUserProfile } from "../testing/friendFixtures";
import { buildMemberListItems, findSuccessor } from "./members";

function createMember(displayName, role = "member") {
  return { user: { ...createUserProfile(displayName), id: displayName }, role };
}

function listNames(members, searchText = "") {
  return buildMemberListItems(members, "Sam", searchText).map(
    ({ user }) => user.displayName,
  );
}

test("the current user comes first, then admins, then the others by name", () => {
  const members = [
    createMember("Omar"),
    createMember("Zara", "admin"),
    createMember("Ana"),
    createMember("Sam"),
  ];

  expect(listNames(members)).toEqual(["Sam", "Zara", "Ana", "Omar"]);
});

test("member search ignores case and accents", () => {
  expect(
    listNames([createMember("Chloé"), createMember("Omar")], "CHLOE"),
  ).toEqual(["Chloé"]);
});

test("the longest-standing member succeeds the only admin", () => {
  const members = [
    createMember("Sam", "admin"),
    createMember("Omar"),
    createMember("Ana"),
  ];

  expect(findSuccessor(members, "Sam")).toBe(members[1]);
});

test("there is no successor while another admin remains", () => {
  const members = [
    createMember("Sam", "admin"),
    createMember("Omar"),
    createMember("Ana", "admin"),
  ];

  expect(findSuccessor(members, "Sam")).toBeUndefined();
});
