import { postJson } from "./factories.ts";
import { createClient, type TestServer } from "./server.ts";

export const EMAIL = "hana@example.com";

/** Asks for a code, and returns it as the recipient reads it. */
export async function requestEmailCode(server: TestServer, email = EMAIL) {
  await postJson(server.guest, "/auth/email-codes", { email });
  const [mail] = await server.readMail(email);
  return mail.text.match(/\d{6}/)![0];
}

export function getWrongCode(code: string) {
  return code === "000000" ? "000001" : "000000";
}

export function signIn(server: TestServer, credentials: object) {
  return server.guest.post("/auth/sessions").send(credentials);
}

export async function getSessionStatus(server: TestServer, token: string) {
  return (await createClient(server.url, token).get("/me")).status;
}

export async function signInWithProvider(
  server: TestServer,
  method: string,
  token: string,
) {
  const { nonce } = await postJson(server.guest, "/auth/nonces");
  return signIn(server, { method, token, nonce });
}
