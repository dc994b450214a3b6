import { AVATAR_PALETTE, getAvatarColors } from "./avatarColors";
import { getChannelAvatarUri, getUserAvatarUri } from "./generatedAvatars";

test.each([getUserAvatarUri, getChannelAvatarUri])(
  "%p returns Base64, the only encoding that Android decodes",
  (getUri) => {
    expect(getUri("id")).toMatch(/^data:image\/svg\+xml;base64,[\w+/]+=*$/);
  },
);

test("a user's avatar is drawn in the colors of their call tile", () => {
  const [, encodedSvg] = getUserAvatarUri("user-id").split(",");

  expect(atob(encodedSvg)).toContain(getAvatarColors("user-id").base);
});

test("user ids are distributed over the whole palette", () => {
  const userIds = Array.from({ length: 50 }, (_, index) => `user-${index}`);

  expect(new Set(userIds.map(getAvatarColors)).size).toBe(
    AVATAR_PALETTE.length,
  );
});
