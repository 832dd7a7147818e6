/** The dev server runs on the computer that serves the bundle, unless EXPO_PUBLIC_SERVER_URL is set. */
export function getDevServerUrl(bundleHostname: string): string {
  return process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${bundleHostname}:4000`;
}
