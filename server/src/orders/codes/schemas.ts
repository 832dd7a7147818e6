import { z } from "zod";
import {
  amountMinorSchema,
  createOptionalField,
  createPatchSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from "../../http/fields.ts";

const codeTextSchema = z.string().trim().toUpperCase().min(1).max(200);
const codeKindSchema = z
  .enum(["early", "late", "discount"])
  .meta({ id: "CodeKind" });

export const codeListSchema = z.array(codeTextSchema).max(10);

export const codeInputSchema = z.object({
  code: codeTextSchema,
  kind: codeKindSchema,
  percentOff: createOptionalField(z.int().min(0).max(100)),
  amountOffMinor: createOptionalField(amountMinorSchema),
  validFrom: createOptionalField(instantInputSchema),
  validTo: createOptionalField(instantInputSchema),
  maxUses: createOptionalField(z.int().min(0)),
});
export type CodeInput = z.infer<typeof codeInputSchema>;

export const codeChangesSchema = createPatchSchema(
  codeInputSchema.pick({ validFrom: true, validTo: true, maxUses: true }),
);
export type CodeChanges = z.infer<typeof codeChangesSchema>;

export const appliedCodeSchema = z
  .object({
    id: idSchema,
    code: z.string(),
    kind: codeKindSchema,
    percentOff: z.int().nullable(),
    amountOffMinor: z.int().nullable(),
  })
  .meta({ id: "AppliedCode" });
export type AppliedCode = z.infer<typeof appliedCodeSchema>;

export const codeSchema = z
  .object({
    ...appliedCodeSchema.shape,
    competitionId: idSchema,
    validFrom: instantSchema.nullable(),
    validTo: instantSchema.nullable(),
    maxUses: z.int().nullable(),
    useCount: z.int(),
  })
  .meta({ id: "Code" });
export type Code = z.infer<typeof codeSchema>;
