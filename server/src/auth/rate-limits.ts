import type { Request, RequestHandler } from "express";
import { ipKeyGenerator } from "express-rate-limit";
import { z } from "zod";
import { parseInput } from "../http/errors.ts";
import { emailSchema } from "../http/fields.ts";
import {
  limitFailuresByAddress,
  limitFailuresByKey,
  limitRequestsByKey,
} from "../http/rate-limit.ts";

const emailBodySchema = z.object({ email: emailSchema });

function getEmail(request: Request): string {
  return parseInput(emailBodySchema, request.body).email;
}

export function limitCodesByEmail(): RequestHandler {
  return limitRequestsByKey({ limit: 10, windowMinutes: 60 }, getEmail);
}

/** A code limits its own attempts, so an account that this locks can still sign in by code. */
export function limitPasswordFailuresByEmail(): RequestHandler {
  const limiter = limitFailuresByKey(
    { limit: 10, windowMinutes: 15 },
    getEmail,
  );
  return (request, response, next) =>
    request.body?.method === "password"
      ? limiter(request, response, next)
      : next();
}

/** A whole theatre shares one IP address, so this ceiling stops only bulk abuse. */
export function limitAnonymousWritesByAddress(): RequestHandler {
  return limitRequestsByKey({ limit: 5000, windowMinutes: 15 }, (request) =>
    ipKeyGenerator(request.ip ?? ""),
  );
}

export function limitGuessesByAddress(): RequestHandler {
  return limitFailuresByAddress({ limit: 3000, windowMinutes: 15 });
}
