import { z } from "zod";
import { createListSchema, emailSchema } from "../http/fields.ts";
import { limitRequestsByAccount } from "../http/rate-limit.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { IDENTITY_PROVIDERS } from "../identity/verifier.ts";
import { sendEmailCode } from "./email-codes.ts";
import { createNonce } from "./identities.ts";
import { changePassword, resetPassword } from "./passwords.ts";
import {
  limitAnonymousWritesByAddress,
  limitCodesByEmail,
  limitGuessesByAddress,
  limitPasswordFailuresByEmail,
} from "./rate-limits.ts";
import {
  credentialsSchema,
  identityProviderSchema,
  passwordChangeSchema,
  passwordResetSchema,
  sessionSchema,
  userChangesSchema,
  userSchema,
} from "./schemas.ts";
import { editUser, endSession, getUser } from "./service.ts";
import { signIn } from "./sign-in.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "sendEmailCode",
    summary: "Email a 6-digit code",
    method: "post",
    path: "/auth/email-codes",
    security: "public",
    body: z.object({ email: emailSchema }),
    createMiddleware: () => [
      limitAnonymousWritesByAddress(),
      limitCodesByEmail(),
    ],
    handler: (context, { body }) => sendEmailCode(context, body.email),
  }),
  defineRoute({
    operationId: "listIdentityProviders",
    summary: "List the identity providers that this server is configured for",
    method: "get",
    path: "/auth/providers",
    security: "public",
    response: createListSchema(identityProviderSchema),
    handler: ({ identityVerifiers }) => ({
      items: IDENTITY_PROVIDERS.filter((name) => identityVerifiers[name]),
    }),
  }),
  defineRoute({
    operationId: "createNonce",
    summary: "Issue the single-use nonce for one sign-in with a provider",
    method: "post",
    path: "/auth/nonces",
    security: "public",
    status: 201,
    response: z.object({ nonce: z.string() }).meta({ id: "Nonce" }),
    createMiddleware: () => [limitAnonymousWritesByAddress()],
    handler: (context) => ({ nonce: createNonce(context) }),
  }),
  defineRoute({
    operationId: "createSession",
    summary: "Sign in, creating the account on first use",
    method: "post",
    path: "/auth/sessions",
    security: "public",
    body: credentialsSchema,
    status: 201,
    response: sessionSchema,
    createMiddleware: () => [
      limitGuessesByAddress(),
      limitPasswordFailuresByEmail(),
    ],
    handler: (context, { body }) => signIn(context, body),
  }),
  defineRoute({
    operationId: "resetPassword",
    summary: "Set a new password with an emailed code, and sign in",
    method: "post",
    path: "/auth/password-resets",
    security: "public",
    body: passwordResetSchema,
    status: 201,
    response: sessionSchema,
    createMiddleware: () => [limitGuessesByAddress()],
    handler: (context, { body }) => resetPassword(context, body),
  }),
  defineRoute({
    operationId: "deleteCurrentSession",
    summary: "Sign out",
    method: "delete",
    path: "/auth/sessions/current",
    security: "userSession",
    handler: (context, { sessionId }) => endSession(context, sessionId),
  }),
  defineRoute({
    operationId: "getUser",
    summary: "Read the signed-in user",
    method: "get",
    path: "/me",
    security: "userSession",
    response: userSchema,
    handler: (context, { userId }) => getUser(context, userId),
  }),
  defineRoute({
    operationId: "editUser",
    summary: "Change the display name, distance unit or reminder lead",
    method: "patch",
    path: "/me",
    security: "userSession",
    body: userChangesSchema,
    response: userSchema,
    handler: (context, { userId, body }) => editUser(context, userId, body),
  }),
  defineRoute({
    operationId: "changePassword",
    summary: "Set or change the password",
    method: "put",
    path: "/me/password",
    security: "userSession",
    body: passwordChangeSchema,
    response: userSchema,
    createMiddleware: () => [
      limitRequestsByAccount({ limit: 10, windowMinutes: 15 }),
    ],
    handler: (context, { userId, sessionId, body }) =>
      changePassword(context, { userId, sessionId }, body),
  }),
];
