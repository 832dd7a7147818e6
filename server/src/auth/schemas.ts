import { z } from "zod";
import { emailSchema, idSchema, instantSchema } from "../http/fields.ts";

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    distanceUnit: z.enum(["km", "mi"]),
    reminderLeadMin: z.literal([5, 10, 20]),
    hasPassword: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: "User" });
export type User = z.infer<typeof userSchema>;

export const userChangesSchema = userSchema
  .pick({ distanceUnit: true, reminderLeadMin: true })
  .extend({ displayName: z.string().trim().max(200) })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

export const emailCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/, "Must have 6 digits");

export const credentialsSchema = z.discriminatedUnion("method", [
  z.object({
    method: z.literal("email_code"),
    email: emailSchema,
    code: emailCodeSchema,
  }),
]);

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: "Session" });
export type Session = z.infer<typeof sessionSchema>;
