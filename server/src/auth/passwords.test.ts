import { describe, expect, test } from "vitest";
import {
  EMAIL,
  getSessionStatus,
  getWrongCode,
  requestEmailCode,
  signIn,
} from "../../test/support/auth.ts";
import { createTestUser } from "../../test/support/factories.ts";
import { startTestServer } from "../../test/support/server.ts";
import { setPassword } from "./passwords.ts";

const PASSWORD = "kōwhai curtain call";
const NEW_PASSWORD = "second act finale";

async function arrangePassword() {
  const server = await startTestServer();
  const user = createTestUser(server, EMAIL);
  await setPassword(server.context, user.id, PASSWORD);
  return {
    server,
    user,
    submitPassword: (password: string, email = EMAIL) =>
      signIn(server, { method: "password", email, password }),
    resetPassword: (code: string, password = NEW_PASSWORD) =>
      server.guest
        .post("/auth/password-resets")
        .send({ email: EMAIL, code, password }),
  };
}

describe("signing in", () => {
  test("accepts the password in another Unicode form", async () => {
    const { user, submitPassword } = await arrangePassword();

    const response = await submitPassword(PASSWORD.normalize("NFD"));

    expect(response.body.user.id).toBe(user.id);
  });

  test.each([
    ["a wrong password", EMAIL, NEW_PASSWORD],
    ["an unknown address", "ana@example.com", PASSWORD],
  ])("gives %s the same refusal", async (_name, email, password) => {
    const { submitPassword } = await arrangePassword();

    const response = await submitPassword(password, email);

    expect(response.body).toEqual({
      code: "credentials_incorrect",
      message: "email and password do not match an account",
    });
  });

  test("successes do not count towards the limit", async () => {
    const { submitPassword } = await arrangePassword();
    for (let attempt = 0; attempt < 10; attempt++) {
      await submitPassword(PASSWORD);
    }

    const response = await submitPassword(PASSWORD);

    expect(response.status).toBe(201);
  });

  test("10 failures block the password but not a code", async () => {
    const { server, submitPassword } = await arrangePassword();
    for (let attempt = 0; attempt < 10; attempt++) {
      await submitPassword(NEW_PASSWORD);
    }
    const code = await requestEmailCode(server);

    const byPassword = await submitPassword(PASSWORD);
    const byCode = await signIn(server, {
      method: "email_code",
      email: EMAIL,
      code,
    });

    expect([byPassword.status, byCode.status]).toEqual([429, 201]);
  });
});

describe("PUT /me/password", () => {
  test.each([
    ["k7#qz9w", "validation_failed"],
    ["Password1", "password_too_common"],
  ])("refuses %s with %s", async (password, expectedCode) => {
    const user = createTestUser(await startTestServer());

    const response = await user.client.put("/me/password").send({ password });

    expect(response.body.code).toBe(expectedCode);
  });

  test("sets a first password without further proof", async () => {
    const user = createTestUser(await startTestServer());

    const response = await user.client
      .put("/me/password")
      .send({ password: PASSWORD });

    expect(response.body.hasPassword).toBe(true);
  });

  test("refuses to replace a password without proof", async () => {
    const { user } = await arrangePassword();

    const response = await user.client
      .put("/me/password")
      .send({ password: NEW_PASSWORD });

    expect(response.body.code).toBe("credentials_incorrect");
  });

  test("accepts an emailed code in place of the current password", async () => {
    const { server, user, submitPassword } = await arrangePassword();
    const code = await requestEmailCode(server);

    await user.client
      .put("/me/password")
      .send({ password: NEW_PASSWORD, code });

    expect((await submitPassword(NEW_PASSWORD)).status).toBe(201);
  });

  test("ends the account's other sessions", async () => {
    const { server, user } = await arrangePassword();
    const tablet = createTestUser(server, EMAIL);

    await user.client
      .put("/me/password")
      .send({ password: NEW_PASSWORD, currentPassword: PASSWORD });

    expect(await getSessionStatus(server, user.token)).toBe(200);
    expect(await getSessionStatus(server, tablet.token)).toBe(401);
  });
});

describe("POST /auth/password-resets", () => {
  test("replaces the password", async () => {
    const { server, resetPassword, submitPassword } = await arrangePassword();

    await resetPassword(await requestEmailCode(server));

    expect((await submitPassword(PASSWORD)).status).toBe(400);
    expect((await submitPassword(NEW_PASSWORD)).status).toBe(201);
  });

  test("replaces every session with a new one", async () => {
    const { server, user, resetPassword } = await arrangePassword();

    const response = await resetPassword(await requestEmailCode(server));

    expect(await getSessionStatus(server, user.token)).toBe(401);
    expect(await getSessionStatus(server, response.body.token)).toBe(200);
  });

  test("tells the owner by email", async () => {
    const { server, resetPassword } = await arrangePassword();

    await resetPassword(await requestEmailCode(server));

    const [mail] = await server.readMail(EMAIL);
    expect(mail.subject).toBe("Your Sidestage password was changed");
  });

  test("keeps the password after a wrong code", async () => {
    const { server, resetPassword, submitPassword } = await arrangePassword();

    await resetPassword(getWrongCode(await requestEmailCode(server)));

    expect((await submitPassword(PASSWORD)).status).toBe(201);
  });

  test("keeps the code after a refused password", async () => {
    const { server, resetPassword } = await arrangePassword();
    const code = await requestEmailCode(server);
    await resetPassword(code, "password1");

    const response = await resetPassword(code);

    expect(response.status).toBe(201);
  });
});
