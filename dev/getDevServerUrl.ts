/** The server runs on the computer that serves the bundle. `npm run dev` sets its port. */
export function getDevServerUrl(bundleUrl: string): string {
  const { hostname } = new URL(bundleUrl);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;
}
