/** Every query under `lists` holds a `Channel[]`, and every one under `details` a `Channel`. */
export const channelKeys = {
  all: ["channels"],
  lists: ["channels", "list"],
  followedAndOwned: ["channels", "list", "followedAndOwned"],
  trending: ["channels", "list", "trending"],
  search: (text: string) => ["channels", "list", "search", text],
  owner: (userId: string) => ["channels", "list", "owner", userId],
  details: ["channels", "detail"],
  detail: (slug: string) => ["channels", "detail", slug],
};

/** Every query holds `PostPages`. */
export const postKeys = {
  all: ["posts"],
  feed: ["posts", "feed"],
  trending: ["posts", "trending"],
  channel: (channelId: string) => ["posts", "channel", channelId],
};
