import { createPrivateKey, type KeyObject } from "node:crypto";
import { z } from "zod";

function createCommaSeparatedSchema(
  itemSchema: z.ZodString,
): z.ZodType<string[]> {
  return z
    .string()
    .transform((list) => list.split(",").map((item) => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

/** An environment variable often holds a PEM key on one line, with `\n` for each line break. */
const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll("\\n", "\n"));
  } catch {
    context.addIssue("Must be a private key in PEM format");
    return z.NEVER;
  }
});

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(
    /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
    "Must be a SHA-256 fingerprint: 32 hexadecimal pairs separated by colons",
  );

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  LISTEN_ADDRESS: z.string().optional(),
  DATA_DIRECTORY: z.string(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes("@", "Must contain an email address"),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .default("info"),
  APPLE_TEAM_ID: z.string().optional(),
  IOS_BUNDLE_ID: z.string().optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS:
    createCommaSeparatedSchema(fingerprintSchema),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: privateKeySchema.optional(),
  GOOGLE_CLIENT_IDS: createCommaSeparatedSchema(z.string().min(1)),
  FACEBOOK_APP_ID: z.string().optional(),
  FACEBOOK_APP_SECRET: z.string().optional(),
});
type Variables = z.infer<typeof environmentSchema>;

/** A partial setting is a mistake that would otherwise disable its feature silently. */
const DEPENDENCIES_BY_VARIABLE: Record<string, (keyof Variables)[]> = {
  APPLE_TEAM_ID: ["IOS_BUNDLE_ID"],
  IOS_BUNDLE_ID: ["APPLE_TEAM_ID"],
  ANDROID_PACKAGE: ["ANDROID_CERTIFICATE_FINGERPRINTS"],
  ANDROID_CERTIFICATE_FINGERPRINTS: ["ANDROID_PACKAGE"],
  APPLE_KEY_ID: ["APPLE_PRIVATE_KEY", "APPLE_TEAM_ID", "IOS_BUNDLE_ID"],
  APPLE_PRIVATE_KEY: ["APPLE_KEY_ID"],
  FACEBOOK_APP_ID: ["FACEBOOK_APP_SECRET"],
  FACEBOOK_APP_SECRET: ["FACEBOOK_APP_ID"],
};

/** An optional group is null when its variables are unset. */
export interface Config {
  port: number;
  /** Undefined listens on every interface. */
  listenAddress: string | undefined;
  dataDirectory: string;
  /** Origin of links in mail and of file URLs, without a trailing slash. */
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
  trustedProxyCount: number;
  logLevel: string;
  iosApp: { teamId: string; bundleId: string } | null;
  androidApp: { packageName: string; certificateFingerprints: string[] } | null;
  appleSignIn: { keyId: string; privateKey: KeyObject } | null;
  googleSignIn: { clientIds: string[] } | null;
  facebookSignIn: { appId: string; appSecret: string } | null;
}

/** Throws an error that names every missing or invalid variable. An empty variable is unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const setVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = environmentSchema.safeParse(setVariables, {
    error: (issue) => (issue.input === undefined ? "Required" : undefined),
  });
  const problems = [
    ...(result.error?.issues ?? []).map(
      (issue) => `${String(issue.path[0])}: ${issue.message}`,
    ),
    ...listMissingDependencies(Object.keys(setVariables)),
  ];
  if (!result.success || problems.length > 0) {
    throw new Error(["Invalid configuration:", ...problems].join("\n  "));
  }
  return toConfig(result.data);
}

/** For entry points: prints the problems without a stack trace, and exits. */
export function loadConfigOrExit(): Config {
  try {
    return parseConfig(process.env);
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}

function listMissingDependencies(setNames: string[]): string[] {
  return setNames.flatMap((name) =>
    (DEPENDENCIES_BY_VARIABLE[name] ?? [])
      .filter((dependency) => !setNames.includes(dependency))
      .map((dependency) => `${dependency}: Required when ${name} is set`),
  );
}

function toConfig(variables: Variables): Config {
  const {
    APPLE_TEAM_ID: teamId,
    IOS_BUNDLE_ID: bundleId,
    ANDROID_PACKAGE: packageName,
    ANDROID_CERTIFICATE_FINGERPRINTS: certificateFingerprints,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
    GOOGLE_CLIENT_IDS: clientIds,
    FACEBOOK_APP_ID: appId,
    FACEBOOK_APP_SECRET: appSecret,
  } = variables;
  return {
    port: variables.PORT,
    listenAddress: variables.LISTEN_ADDRESS,
    dataDirectory: variables.DATA_DIRECTORY,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    iosApp: teamId && bundleId ? { teamId, bundleId } : null,
    androidApp: packageName ? { packageName, certificateFingerprints } : null,
    appleSignIn: keyId && privateKey ? { keyId, privateKey } : null,
    googleSignIn: clientIds.length > 0 ? { clientIds } : null,
    facebookSignIn: appId && appSecret ? { appId, appSecret } : null,
  };
}
