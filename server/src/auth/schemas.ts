import { z } from "zod";
import { emailSchema, idSchema, instantSchema } from "../http/fields.ts";
import { IDENTITY_PROVIDERS } from "../identity/verifier.ts";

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

const displayNameSchema = z.string().trim().max(200);

export const userChangesSchema = userSchema
  .pick({ distanceUnit: true, reminderLeadMin: true })
  .extend({ displayName: displayNameSchema })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

const emailCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/, "Must have 6 digits");

export const emailProofSchema = z.object({
  email: emailSchema,
  code: emailCodeSchema,
});

const passwordSchema = z.string().min(1).max(200);
const newPasswordSchema = z.string().min(8).max(200);

export const passwordResetSchema = emailProofSchema.extend({
  password: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const passwordChangeSchema = z.object({
  password: newPasswordSchema,
  currentPassword: passwordSchema.optional().meta({
    description: "Required when the account has a password, unless code is set",
  }),
  code: emailCodeSchema.optional(),
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const identityProviderSchema = z
  .enum(IDENTITY_PROVIDERS)
  .meta({ id: "IdentityProvider" });

const identityCredentialsSchema = z
  .object({
    method: identityProviderSchema,
    token: z.string().min(1).max(10_000).meta({
      description: "The provider's ID token, or a Facebook access token",
    }),
    nonce: z
      .string()
      .min(1)
      .max(100)
      .meta({ description: "From POST /auth/nonces" }),
    authorizationCode: z.string().max(1000).optional().meta({
      description: "Apple only: lets account deletion revoke the sign-in",
    }),
    displayName: displayNameSchema.optional().meta({
      description: "Apple only: its token holds no name",
    }),
  })
  .meta({ id: "IdentityCredentials" });
export type IdentityCredentials = z.infer<typeof identityCredentialsSchema>;

export const credentialsSchema = z
  .discriminatedUnion("method", [
    emailProofSchema.extend({
      method: z.literal("email_code"),
      linkToken: z.string().min(1).max(100).optional().meta({
        description: "From the details of email_verification_required",
      }),
    }),
    z.object({
      method: z.literal("password"),
      email: emailSchema,
      password: passwordSchema,
    }),
    identityCredentialsSchema,
  ])
  .meta({ id: "Credentials" });
export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: "Session" });
export type Session = z.infer<typeof sessionSchema>;
