import { z } from "zod";
import {
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from "../http/fields.ts";

export const signatureInputSchema = z.object({
  signedName: nameSchema,
  signatureImageId: idSchema,
  text: z.string().meta({ description: "The waiver text that the signer saw" }),
});
export type SignatureInput = z.infer<typeof signatureInputSchema>;

export const waiverRequestInputSchema = z.object({ signerEmail: emailSchema });

export const waiverLinkParamsSchema = z.object({ token: z.string() });

export const guardianFieldsSchema = z.object({
  signedName: nameSchema,
  textHash: z.string().meta({ description: "From the page's form" }),
});

export const signedWaiverSchema = z
  .object({
    performerNames: z.array(z.string()),
    text: z.string(),
    signedName: z.string(),
    signerEmail: z.string().nullable().meta({
      description: "Null when the account holder signed in the app",
    }),
    signatureImageId: idSchema,
    signedAt: instantSchema,
  })
  .meta({ id: "SignedWaiver" });
export type SignedWaiver = z.infer<typeof signedWaiverSchema>;
