import { createHash, randomBytes, randomInt } from "node:crypto";

/** Omits 0, O, 1, I and L, which people confuse when they read or type a code. */
const READABLE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

/** Returns 256 random bits, safe in a URL or a header. */
export function createToken(): string {
  return randomBytes(32).toString("base64url");
}

export function createReadableCode(length: number): string {
  return Array.from({ length }, () =>
    READABLE_ALPHABET.charAt(randomInt(READABLE_ALPHABET.length)),
  ).join("");
}

/** Only this hash is stored, so a copy of the database grants no access. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}
