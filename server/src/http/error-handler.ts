import type { ErrorRequestHandler, Request, Response } from "express";
import type { Logger } from "pino";
import { ApiError } from "./errors.ts";
import { renderTemplate } from "./templates.ts";

const STORAGE_ERROR_CODE =
  /^(ENOSPC|EDQUOT|EFBIG|EIO|EROFS|SQLITE_(FULL|IOERR|READONLY))/;

/** Fields that Express, body-parser, Node and SQLite set on the errors that they throw. */
interface LibraryError extends Error {
  code?: string;
  status?: number;
  limit?: number;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: LibraryError, request, response, next) => {
    const { status, code, message, details } = toApiError(error);
    // Only the stack is logged, since a library can attach the request's data to its error.
    if (status >= 500)
      logger.error(
        { route: request.route?.path, stack: error.stack },
        "request failed",
      );
    // Express closes the connection, so that a truncated download cannot pass as complete.
    if (response.headersSent) return next(error);
    response.removeHeader("Content-Disposition");
    response.status(status).type("json").json({ code, message, details });
  };
}

/** A browser that opens a mistyped link gets a page, and every other client the JSON error. */
export function handleUnknownRoute(request: Request, response: Response): void {
  if (request.accepts("json", "html") === "html")
    return void response
      .status(404)
      .send(renderTemplate("pages/not-found", {}));
  throw new ApiError(
    "not_found",
    `No route matches ${request.method} ${request.path}`,
  );
}

function toApiError(error: LibraryError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.status === 413) {
    return new ApiError(
      "body_too_large",
      `Request body must be at most ${error.limit} bytes`,
      {
        limit: error.limit,
      },
    );
  }
  if (error.status !== undefined && error.status < 500) {
    return new ApiError(
      "validation_failed",
      `Malformed request: ${error.message}`,
    );
  }
  if (STORAGE_ERROR_CODE.test(error.code ?? "")) {
    return new ApiError(
      "storage_failed",
      "The server could not write to its disk; the change was not saved",
    );
  }
  return new ApiError(
    "internal_error",
    "The server failed to process the request",
  );
}
