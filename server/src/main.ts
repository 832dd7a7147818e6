import { pino } from "pino";
import { createApp } from "./app.ts";
import { systemClock } from "./clock.ts";
import { parseConfig } from "./config.ts";
import { openDatabase } from "./database/database.ts";
import { startServer, stopServer } from "./http/lifecycle.ts";
import { createIdentityVerifiers } from "./identity/providers.ts";
import { createSmtpMailer } from "./mail/mailer.ts";
import { invoiceOnlyGateway } from "./payments/invoice-only-gateway.ts";

const config = parseConfig(process.env);
const logger = pino({ level: config.logLevel });
const { app, context } = createApp({
  config,
  logger,
  database: openDatabase(config.dataDirectory),
  clock: systemClock,
  mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
  paymentGateway: invoiceOnlyGateway,
  identityVerifiers: createIdentityVerifiers(config, systemClock),
});

const httpServer = await startServer(app, context);
context.jobRunner.startTimers();
logger.info({ address: httpServer.address() }, "listening");

for (const signal of ["SIGINT", "SIGTERM"]) {
  process.once(signal, () => void stopServer(httpServer, context));
}
