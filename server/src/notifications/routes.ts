import type { Route } from "../http/route.ts";
import { messageRoutes } from "./message-routes.ts";
import { preferenceRoutes } from "./preference-routes.ts";

export const routes: Route[] = [...messageRoutes, ...preferenceRoutes];
