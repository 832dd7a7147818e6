import type { Request, RequestHandler, Response } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";

/** Logs the route pattern, never the URL, headers or body: those carry tokens and names. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ id: request.id, method: request.method }),
      res: (response: Response) => ({
        route: response.req.route?.path,
        status: response.statusCode,
      }),
      // The default serializer copies every property, and body-parser attaches the request body.
      err: (error: Error) => ({ type: error.name, stack: error.stack }),
    },
  });
}
