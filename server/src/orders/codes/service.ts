import { getInstant } from "../../clock.ts";
import type { Context } from "../../context.ts";
import { ApiError } from "../../http/errors.ts";
import { isReduction } from "../pricing.ts";
import { findCodeByText } from "./repository.ts";
import { appliedCodeSchema, type AppliedCode, type Code } from "./schemas.ts";

export function isAccessCode(code: AppliedCode): boolean {
  return code.kind !== "discount";
}

export function hasUsesLeft(code: Code): boolean {
  return code.maxUses === null || code.useCount < code.maxUses;
}

function findCodeError(code: Code, now: string): ApiError | undefined {
  const { validFrom, validTo } = code;
  const isUpcoming = validFrom !== null && now < validFrom;
  if (isUpcoming || (validTo !== null && now >= validTo)) {
    return new ApiError(
      "code_expired",
      `Code ${code.code} has validFrom ${validFrom} and validTo ${validTo}, but the time is ${now}`,
      { code: code.code, validFrom, validTo, isUpcoming },
    );
  }
  if (hasUsesLeft(code)) return undefined;
  return new ApiError(
    "code_exhausted",
    `Code ${code.code} has reached its maxUses of ${code.maxUses}`,
    { code: code.code },
  );
}

function findCombinationProblem(codes: AppliedCode[]): string | undefined {
  const accessCodeCount = codes.filter(isAccessCode).length;
  if (accessCodeCount > 1) return "two_access_codes";
  if (codes.length - accessCodeCount > 1) return "two_discount_codes";
  return codes.filter(isReduction).length > 1 ? "two_reductions" : undefined;
}

export function assertCodesCombine(codes: AppliedCode[]): void {
  const reason = findCombinationProblem(codes);
  if (!reason) return;
  const texts = codes.map(({ code }) => code);
  throw new ApiError(
    "code_combination_invalid",
    `codes may hold one access code and one discount code, of which one reduces the price, received ${texts.join(", ")}`,
    { codes: texts, reason },
  );
}

/** Adds each of `candidates` that can be combined with the codes before it. */
export function addCombinableCodes(
  codes: AppliedCode[],
  candidates: AppliedCode[],
): AppliedCode[] {
  const combinedCodes = [...codes];
  for (const candidate of candidates) {
    if (findCombinationProblem([...combinedCodes, candidate])) continue;
    combinedCodes.push(candidate);
  }
  return combinedCodes;
}

/** `reservedCodes` belong to an order that is being replaced, so they need no second use. */
export function resolveCodes(
  context: Context,
  competitionId: string,
  texts: string[],
  reservedCodes: AppliedCode[] = [],
): AppliedCode[] {
  const codes = [...new Set(texts)].map((text) => {
    const reservedCode = reservedCodes.find(({ code }) => code === text);
    if (reservedCode) return reservedCode;
    const code = findCodeByText(context.database, competitionId, text);
    if (!code) {
      throw new ApiError(
        "code_invalid",
        `Code ${text} does not exist in competition ${competitionId}`,
        { code: text },
      );
    }
    const error = findCodeError(code, getInstant(context.clock));
    if (error) throw error;
    return appliedCodeSchema.parse(code);
  });
  assertCodesCombine(codes);
  return codes;
}

/** Leaves out the codes that have expired or run out since they were entered. */
export function getUsableCodes(
  context: Context,
  competitionId: string,
  texts: string[],
): AppliedCode[] {
  return texts
    .flatMap(
      (text) => findCodeByText(context.database, competitionId, text) ?? [],
    )
    .filter((code) => !findCodeError(code, getInstant(context.clock)))
    .map((code) => appliedCodeSchema.parse(code));
}
