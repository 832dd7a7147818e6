import { z } from "zod";
import { parseInput } from "../http/errors.ts";
import { emailSchema } from "../http/fields.ts";
import {
  limitFailuresByAddress,
  limitRequestsByKey,
} from "../http/rate-limit.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { consumeEmailCode, sendEmailCode } from "./email-codes.ts";
import {
  credentialsSchema,
  sessionSchema,
  userChangesSchema,
  userSchema,
} from "./schemas.ts";
import {
  editUser,
  endSession,
  getUser,
  startSessionForEmail,
} from "./service.ts";

const emailBodySchema = z.object({ email: emailSchema });

export const routes: Route[] = [
  defineRoute({
    operationId: "sendEmailCode",
    summary: "Email a 6-digit code",
    method: "post",
    path: "/auth/email-codes",
    security: "public",
    body: emailBodySchema,
    createMiddleware: () => [
      limitRequestsByKey(
        { limit: 10, windowMinutes: 60 },
        (request) => parseInput(emailBodySchema, request.body).email,
      ),
    ],
    handler: (context, { body }) => sendEmailCode(context, body.email),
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
      limitFailuresByAddress({ limit: 3000, windowMinutes: 15 }),
    ],
    handler(context, { body }) {
      consumeEmailCode(context, body.email, body.code);
      return startSessionForEmail(context, body.email);
    },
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
];
