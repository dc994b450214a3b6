import { createChannelLink, getAppLinkPath } from "./appLinks";

const SERVER_URL = "https://linnet.example";

test.each([
  ["linnet://c/my_daily_news", "/c/my_daily_news"],
  ["linnet:///c/news", "/c/news"],
  ["https://Linnet.example/c/My_News/?utm_source=mail", "/c/My_News"],
  ["linnet://find-by-pin?pin=K7MQ4XRD", "/find-by-pin?pin=K7MQ4XRD"],
  ["https://linnet.example.net/c/news", null],
  ["https://other.example/c/news", null],
  ["linnet://c/news/edit", null],
  ["linnet://settings", null],
])("%s opens the route %s", (url, expected) => {
  expect(getAppLinkPath(url, SERVER_URL)).toBe(expected);
});

test("a channel link ignores a trailing slash of the server URL", () => {
  expect(createChannelLink("my_news", `${SERVER_URL}/`)).toBe(
    "https://linnet.example/c/my_news",
  );
});
