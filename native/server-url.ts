import Constants from "expo-constants";

/** `extra.serverUrl` comes from the SERVER_URL build variable; see app.config.ts. */
export function getServerUrl(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== "string" || !serverUrl.startsWith("https://")) {
    throw new Error(
      `SERVER_URL must be an https URL at build time, received ${serverUrl}`,
    );
  }
  return serverUrl;
}
