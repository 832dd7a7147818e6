import type { components } from "./schema";

/** The server's named schemas, such as `Schemas["Profile"]`. */
export type Schemas = components["schemas"];
