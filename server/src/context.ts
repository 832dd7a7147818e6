import type { Logger } from "pino";
import type { Clock } from "./clock.ts";
import type { Config } from "./config.ts";
import type { Database } from "./database/database.ts";
import type { ResponseCache } from "./http/response-cache.ts";
import type { IdentityVerifiers } from "./identity/verifier.ts";
import type { JobRunner } from "./jobs/runner.ts";
import type { Mailer } from "./mail/mailer.ts";
import type { PaymentGateway } from "./payments/gateway.ts";
import type { Realtime } from "./realtime/realtime.ts";

/** What an entry point passes to `createApp`. */
export interface Dependencies {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  paymentGateway: PaymentGateway;
  identityVerifiers: IdentityVerifiers;
}

/** The first parameter of every service function. */
export interface Context extends Dependencies {
  realtime: Realtime;
  jobRunner: JobRunner;
  responseCache: ResponseCache;
}

/** Timed work. `run` derives what is due from rows, so a restart loses nothing. */
export interface Job {
  name: string;
  intervalSeconds: number;
  run(context: Context): void | Promise<void>;
}
