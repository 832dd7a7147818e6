import { createListSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import {
  favouriteInputSchema,
  favouriteSchema,
  favouriteTargetSchema,
} from "./schemas.ts";
import { addFavourite, getFavourites, removeFavourite } from "./service.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "listFavourites",
    summary: "List the account's favourites",
    method: "get",
    path: "/favourites",
    security: "userSession",
    response: createListSchema(favouriteSchema),
    handler: (context, { userId }) => ({
      items: getFavourites(context, userId),
    }),
  }),
  defineRoute({
    operationId: "addFavourite",
    summary: "Add a favourite. Repeating the request changes nothing",
    method: "put",
    path: "/favourites/:targetType/:targetId",
    security: "userSession",
    params: favouriteTargetSchema,
    body: favouriteInputSchema,
    response: favouriteSchema,
    handler: (context, { userId, params, body }) =>
      addFavourite(context, userId, { ...params, ...body }),
  }),
  defineRoute({
    operationId: "removeFavourite",
    summary: "Remove a favourite. Repeating the request changes nothing",
    method: "delete",
    path: "/favourites/:targetType/:targetId",
    security: "userSession",
    params: favouriteTargetSchema,
    handler: (context, { userId, params }) =>
      removeFavourite(context, userId, params),
  }),
];
