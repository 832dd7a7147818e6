import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { Express } from "express";
import type { Context } from "../context.ts";
import { createMessageClasses } from "./message-classes.ts";

/** Entries open at a fixed minute, so thousands of connections can arrive at once. */
const CONNECTION_BACKLOG = 4096;
/** A 50 MB upload on theatre Wi-Fi takes longer than Node's default of 5 minutes. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;
/** Longer than a proxy's usual idle timeout, so that it never sends a request on a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const SHUTDOWN_GRACE_MS = 10_000;

export async function startServer(
  app: Express,
  context: Context,
  host?: string,
): Promise<Server> {
  const httpServer = createServer(
    {
      ...createMessageClasses(app),
      requestTimeout: REQUEST_TIMEOUT_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    app,
  );
  context.realtime.attach(httpServer);
  httpServer.listen({
    port: context.config.port,
    host,
    backlog: CONNECTION_BACKLOG,
  });
  await once(httpServer, "listening");
  return httpServer;
}

/** Lets requests in progress and running jobs finish, then closes the mailer and the database. */
export async function stopServer(
  httpServer: Server,
  context: Context,
): Promise<void> {
  const graceTimer = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_GRACE_MS,
  );
  // A keep-alive connection becomes idle, and so closable, only once its response ends.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
  await context.realtime.close();
  clearTimeout(graceTimer);
  clearInterval(idleTimer);
  await context.jobRunner.stop();
  context.mailer.close();
  context.database.connection.close();
}
