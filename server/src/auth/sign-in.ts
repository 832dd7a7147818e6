import type { Context } from "../context.ts";
import { consumeEmailCode } from "./email-codes.ts";
import {
  startSessionWithIdentity,
  startSessionWithPendingIdentity,
} from "./identities.ts";
import { startSessionWithPassword } from "./passwords.ts";
import type { Credentials, Session } from "./schemas.ts";
import { startSessionForEmail } from "./service.ts";

export async function signIn(
  context: Context,
  credentials: Credentials,
): Promise<Session> {
  if (credentials.method === "password") {
    const { email, password } = credentials;
    return startSessionWithPassword(context, email, password);
  }
  if (credentials.method !== "email_code") {
    return startSessionWithIdentity(context, credentials);
  }
  const { email, code, linkToken } = credentials;
  if (linkToken) {
    return startSessionWithPendingIdentity(context, { email, code, linkToken });
  }
  consumeEmailCode(context, email, code);
  return startSessionForEmail(context, email);
}
