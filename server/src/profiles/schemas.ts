import { z } from "zod";
import {
  createOptionalField,
  createPatchSchema,
  dateSchema,
  idSchema,
  nameSchema,
} from "../http/fields.ts";

export const MAX_GROUP_SIZE = 200;

const profileKindSchema = z
  .enum(["performer", "group"])
  .meta({ id: "ProfileKind" });

export const profileInputSchema = z.object({
  kind: profileKindSchema,
  name: nameSchema,
  publicName: createOptionalField(nameSchema).meta({
    description: "Null derives it from name",
  }),
  school: createOptionalField(z.string().trim().max(200)),
  dateOfBirth: createOptionalField(dateSchema),
  memberProfileIds: z.array(idSchema).max(MAX_GROUP_SIZE).default([]),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const profileChangesSchema = createPatchSchema(
  profileInputSchema.omit({ kind: true }),
);
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const profileSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    kind: profileKindSchema,
    name: z.string(),
    publicName: z.string(),
    school: z.string().nullable(),
    dateOfBirth: dateSchema.nullable(),
    memberProfileIds: z.array(idSchema),
  })
  .meta({ id: "Profile" });
export type Profile = z.infer<typeof profileSchema>;
