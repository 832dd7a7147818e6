import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route pattern, never the URL, headers or body: those carry tokens and names. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = Date.now();
    response.on("close", () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Date.now() - startTime,
        },
        response.writableFinished ? "request completed" : "request aborted",
      );
    });
    next();
  };
}
