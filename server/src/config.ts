import { z } from "zod";

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  DATA_DIRECTORY: z.string().min(1),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .default("info"),
});

export interface Config {
  port: number;
  dataDirectory: string;
  /** Origin of links in mail and of file URLs, without a trailing slash. */
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
  trustedProxyCount: number;
  logLevel: string;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  const variables = result.data;
  return {
    port: variables.PORT,
    dataDirectory: variables.DATA_DIRECTORY,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
  };
}
