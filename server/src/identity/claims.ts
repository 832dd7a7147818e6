import { z } from "zod";
import { emailSchema, nameSchema } from "../http/fields.ts";

/** A claim that is absent or unusable becomes null, because sign-in can proceed without it. */
export const personClaimsSchema = z.object({
  name: nameSchema.nullable().catch(null),
  email: emailSchema.nullable().catch(null),
});
