import type { Request, RequestHandler, Response } from "express";
import {
  rateLimit,
  type AugmentedRequest,
  type Options,
} from "express-rate-limit";
import { ApiError } from "./errors.ts";

interface RateLimit {
  limit: number;
  windowMinutes: number;
}

/** Counts every request that shares a key, such as an email address. */
export function limitRequestsByKey(
  rate: RateLimit,
  getKey: (request: Request, response: Response) => string,
): RequestHandler {
  return createLimiter(rate, { keyGenerator: getKey });
}

export function limitRequestsByAccount(rate: RateLimit): RequestHandler {
  return limitRequestsByKey(
    rate,
    (_request, response) => response.locals.caller.userId,
  );
}

/**
 * For routes that take a guessable secret. A whole theatre shares one IP address, so only
 * failures count. A request counts while in flight, so `limit` must exceed expected concurrency.
 */
export function limitFailuresByAddress(rate: RateLimit): RequestHandler {
  return createLimiter(rate, { skipSuccessfulRequests: true });
}

/** Counts the refused requests that share a key, such as wrong passwords for one email address. */
export function limitFailuresByKey(
  rate: RateLimit,
  getKey: (request: Request) => string,
): RequestHandler {
  return createLimiter(rate, {
    keyGenerator: getKey,
    skipSuccessfulRequests: true,
  });
}

export function limitFailuresByAccount(rate: RateLimit): RequestHandler {
  return createLimiter(rate, {
    keyGenerator: (_request, response) => response.locals.caller.userId,
    skipSuccessfulRequests: true,
  });
}

function createLimiter(
  { limit, windowMinutes }: RateLimit,
  options: Partial<Options>,
): RequestHandler {
  return rateLimit({
    ...options,
    limit,
    windowMs: windowMinutes * 60_000,
    standardHeaders: true,
    legacyHeaders: false,
    handler(request, _response, next) {
      const retryAt = (
        request as AugmentedRequest
      ).rateLimit?.resetTime?.toISOString();
      const message = `At most ${limit} requests are allowed per ${windowMinutes} minutes`;
      next(new ApiError("rate_limited", message, { retryAt }));
    },
  });
}
