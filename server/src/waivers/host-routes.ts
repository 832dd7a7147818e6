import { idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { signedWaiverSchema } from "./schemas.ts";
import { getSignedWaiverForHost } from "./service.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "getSignedWaiver",
    summary: "Read an entry's waiver as it was signed",
    method: "get",
    path: "/host/entries/:id/waiver",
    security: "hostKey",
    params: idParamsSchema,
    response: signedWaiverSchema,
    handler: (context, { hostId, params }) =>
      getSignedWaiverForHost(context, hostId, params.id),
  }),
];
