import { hash, verify } from "@node-rs/argon2";
import { dictionary } from "@zxcvbn-ts/language-common";
import { ApiError } from "../http/errors.ts";

/** OWASP's parameters for Argon2id, which is the library's default algorithm. */
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

const commonPasswords = new Set(dictionary["passwords-common"]);

/** Rejects a common password. */
export async function hashNewPassword(password: string): Promise<string> {
  if (commonPasswords.has(password.toLowerCase())) {
    throw new ApiError(
      "password_too_common",
      "password is in the list of common passwords",
    );
  }
  return hash(normalisePassword(password), ARGON2_OPTIONS);
}

export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalisePassword(password));
  // Equal work on both paths keeps the response time from revealing which accounts exist.
  await hash(normalisePassword(password), ARGON2_OPTIONS);
  return false;
}

/** Keyboards differ in whether they type `ā` as one code point or two. */
function normalisePassword(password: string): string {
  return password.normalize("NFKC");
}
