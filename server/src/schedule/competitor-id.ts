import { hash } from "node:crypto";

const COMPETITOR_ID_LENGTH = 16;

/** Profile ids are private and unguessable, so nobody can link one performer's competitions. */
export function getCompetitorId(
  competitionId: string,
  profileId: string,
): string {
  return hash("sha256", `${competitionId}:${profileId}`, "base64url").slice(
    0,
    COMPETITOR_ID_LENGTH,
  );
}
