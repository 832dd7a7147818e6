import { destination, pino } from "pino";
import { createApp } from "./app.ts";
import { systemClock } from "./clock.ts";
import { loadConfigOrExit } from "./config.ts";
import { openDatabase } from "./database/database.ts";
import { startServer, stopServer } from "./http/lifecycle.ts";
import { createIdentityVerifiers } from "./identity/providers.ts";
import { createSmtpMailer } from "./mail/mailer.ts";
import { invoiceOnlyGateway } from "./payments/invoice-only-gateway.ts";

const config = loadConfigOrExit();
// Buffered, so that a burst of requests shares one write.
const logger = pino(
  { level: config.logLevel },
  destination({ sync: false, minLength: 16_000, periodicFlush: 250 }),
);
const { app, context } = createApp({
  config,
  logger,
  database: openDatabase(config.dataDirectory),
  clock: systemClock,
  mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
  paymentGateway: invoiceOnlyGateway,
  identityVerifiers: createIdentityVerifiers(config, systemClock),
});

const httpServer = await startServer(app, context, config.listenAddress);
context.jobRunner.startTimers();

let isStopping = false;

/** A process manager and npm can each forward the same signal, so repeats are ignored. */
async function handleShutdownSignal(signal: NodeJS.Signals): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  logger.info({ signal }, "stopping");
  await stopServer(httpServer, context);
  logger.info("stopped");
}

process.on("SIGINT", handleShutdownSignal);
process.on("SIGTERM", handleShutdownSignal);
logger.info({ address: httpServer.address() }, "listening");
