import { entrySchema } from "../entries/schemas.ts";
import { parseInput } from "../http/errors.ts";
import { idParamsSchema } from "../http/fields.ts";
import {
  limitRequestsByAccount,
  limitRequestsByKey,
} from "../http/rate-limit.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { guardianRoutes } from "./guardian-routes.ts";
import { signatureInputSchema, waiverRequestInputSchema } from "./schemas.ts";
import { requestSignature, signWaiver } from "./service.ts";

/** A teacher writes to 150 families in one sitting, but to each only a few times. */
const MAIL_PER_ACCOUNT = { limit: 200, windowMinutes: 60 };
const MAIL_PER_ACCOUNT_AND_RECIPIENT = { limit: 15, windowMinutes: 60 };

export const routes: Route[] = [
  defineRoute({
    operationId: "signWaiver",
    summary: "Sign the waiver of every entry with this entry's performers",
    method: "post",
    path: "/entries/:id/waiver/signature",
    security: "userSession",
    params: idParamsSchema,
    body: signatureInputSchema,
    response: entrySchema,
    handler: (context, { userId, params, body }) =>
      signWaiver(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: "requestWaiverSignature",
    summary: "Email a guardian a link to sign, replacing any earlier link",
    method: "post",
    path: "/entries/:id/waiver/requests",
    security: "userSession",
    params: idParamsSchema,
    body: waiverRequestInputSchema,
    status: 201,
    response: entrySchema,
    createMiddleware: () => [
      limitRequestsByKey(
        MAIL_PER_ACCOUNT_AND_RECIPIENT,
        (request, response) => {
          const input = parseInput(waiverRequestInputSchema, request.body);
          return `${response.locals.caller.userId}:${input.signerEmail}`;
        },
      ),
      limitRequestsByAccount(MAIL_PER_ACCOUNT),
    ],
    handler: (context, { userId, params, body }) =>
      requestSignature(context, userId, params.id, body.signerEmail),
  }),
  ...guardianRoutes,
];
