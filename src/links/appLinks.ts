const APP_SCHEME_PREFIX = "linnet://";
const SHAREABLE_PATH_PATTERN =
  /^\/*(c\/\w+|find-by-pin\?pin=\w+)\/?(?:[?&#].*)?$/;

/** Returns the route of a channel or PIN link, or null for any other URL. */
export function getAppLinkPath(url: string, serverUrl: string): string | null {
  const prefix = [APP_SCHEME_PREFIX, `${new URL(serverUrl).origin}/`].find(
    (candidate) => url.toLowerCase().startsWith(candidate),
  );
  const path =
    prefix && SHAREABLE_PATH_PATTERN.exec(url.slice(prefix.length))?.[1];
  return path ? `/${path}` : null;
}

export function createChannelLink(slug: string, serverUrl: string): string {
  return new URL(`/c/${slug}`, serverUrl).href;
}
