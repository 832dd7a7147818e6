import { limitGuessesByAddress } from "../auth/rate-limits.ts";
import { emailProofSchema } from "../auth/schemas.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { HTML_CONTENT, renderTemplate } from "../http/templates.ts";
import { deleteAccount, deleteAccountWithCode } from "./service.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "deleteAccount",
    summary: "Delete the account, keeping only its payment records",
    method: "delete",
    path: "/me",
    security: "userSession",
    handler: (context, { userId }) => deleteAccount(context, userId),
  }),
  defineRoute({
    operationId: "deleteAccountWithCode",
    summary: "Delete the account of an address that an emailed code proves",
    method: "post",
    path: "/account-deletions",
    security: "public",
    body: emailProofSchema,
    createMiddleware: () => [limitGuessesByAddress()],
    handler: (context, { body }) =>
      deleteAccountWithCode(context, body.email, body.code),
  }),
  defineRoute({
    operationId: "getAccountDeletionPage",
    summary: "Open the web page that deletes an account without the app",
    method: "get",
    path: "/delete-account",
    security: "public",
    response: HTML_CONTENT,
    handler(_context, { response }) {
      response.send(renderTemplate("pages/delete-account", {}));
    },
  }),
];
