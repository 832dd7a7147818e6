import type { AddressInfo } from "node:net";
import cors from "cors";
import express from "express";
import { pino } from "pino";
import { createApp } from "../src/app.ts";
import { systemClock, type Clock } from "../src/clock.ts";
import { parseConfig } from "../src/config.ts";
import type { Context, Dependencies } from "../src/context.ts";
import { openDatabase } from "../src/database/database.ts";
import { createErrorHandler } from "../src/http/error-handler.ts";
import { startServer, stopServer } from "../src/http/lifecycle.ts";
import { createSmtpMailer } from "../src/mail/mailer.ts";
import {
  createAdjustableClock,
  type AdjustableClock,
} from "./adjustable-clock.ts";
import { createDevRouter } from "./dev-router.ts";
import { createFakeIdentityVerifiers } from "./fake-identity.ts";
import { createFakePayments, type FakePayments } from "./fakePayments.ts";
import { startSmtpInbox, type SmtpInbox } from "./smtp-inbox.ts";

export interface DevServerOptions {
  dataDirectory: string;
  /** 0 takes a port from the operating system. */
  port: number;
  /** The address in links and file URLs. A loopback address also restricts the listener to it. */
  hostname: string;
  baseClock?: Clock;
  environment?: NodeJS.ProcessEnv;
  overrides?: Partial<Dependencies>;
}

export interface DevServer {
  url: string;
  context: Context;
  clock: AdjustableClock;
  inbox: SmtpInbox;
  payments: FakePayments;
  stop(): Promise<void>;
}

/** Starts the real app on fake payments, fake identity providers and a loopback SMTP inbox. */
export async function startDevServer(
  options: DevServerOptions,
): Promise<DevServer> {
  const inbox = await startSmtpInbox();
  const config = parseConfig({
    LOG_LEVEL: "error",
    ...options.environment,
    PORT: String(options.port),
    DATA_DIRECTORY: options.dataDirectory,
    PUBLIC_URL: `http://${options.hostname}`,
    SMTP_URL: inbox.url,
    MAIL_FROM: "Sidestage <hello@sidestage.example>",
  });
  const clock = createAdjustableClock(options.baseClock ?? systemClock);
  const payments = createFakePayments(config);
  const { app, context } = createApp({
    config,
    clock,
    database: openDatabase(config.dataDirectory),
    logger: pino({ level: config.logLevel }),
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    paymentGateway: payments,
    identityVerifiers: createFakeIdentityVerifiers(),
    ...options.overrides,
  });

  const devApp = express();
  // The browser preview is served from Metro's origin.
  devApp.use(
    cors({ exposedHeaders: ["Date", "Content-Disposition"], maxAge: 600 }),
  );
  devApp.use("/dev/payments", payments.router);
  devApp.use(
    "/dev",
    createDevRouter(context, clock, inbox),
    createErrorHandler(context.logger),
  );
  devApp.use(app);

  const listenHost =
    options.hostname === "127.0.0.1" ? options.hostname : undefined;
  const httpServer = await startServer(devApp, context, listenHost);
  // The port is known only after listening.
  config.publicUrl = `http://${options.hostname}:${(httpServer.address() as AddressInfo).port}`;

  async function stopDevServer(): Promise<void> {
    await stopServer(httpServer, context);
    await inbox.close();
  }

  return {
    url: config.publicUrl,
    context,
    clock,
    inbox,
    payments,
    stop: stopDevServer,
  };
}
