import { describeError } from "@/lib/api/error-messages";
import { ApiError, hasErrorCode } from "@/lib/api/errors";
import { getOrderStage } from "@/lib/orders/order-state";
import type { Order } from "@/lib/orders/queries";
import { formatDateTime } from "@/lib/time";
import { describeRosterProblem, type RosterProblem } from "./roster";

type Remedy =
  | "joinWaitlist"
  | "enterSection"
  | "changePerformers"
  | "removeEntry"
  | "removeCode"
  | "changeCodes"
  | "retry";

export interface DraftProblem {
  message: string;
  /** Null when only the user's own edits can help. */
  remedy: Remedy | null;
  /** The draft entries that the problem is about. */
  entryIds: string[];
  code?: string;
}

const COMBINATION_MESSAGES: Record<string, string> = {
  two_access_codes: "Only one early or late entry code can be used at a time.",
  two_discount_codes: "Only one discount code can be used per order.",
  two_reductions: "Only one code can take money off an order.",
};

/** Adds `entryIds` to a refusal's details. The server names entries by their index in `requestEntryIds`. */
export async function attributeErrors<Result>(
  request: Promise<Result>,
  requestEntryIds: string[],
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { code, message, details } = error;
    const indexes = (details.entryIndexes ?? [details.entryIndex]) as unknown[];
    const entryIds =
      code === "section_not_full"
        ? requestEntryIds
        : requestEntryIds.filter((_, index) => indexes.includes(index));
    throw new ApiError(code, message, { ...details, entryIds });
  }
}

/** `timeZone` is the venue's. */
export function describeCodeError(error: Error, timeZone: string): string {
  if (!(error instanceof ApiError)) return describeError(error);
  const { code, validFrom, validTo, isUpcoming, reason } = error.details;
  switch (error.code) {
    case "code_invalid":
      return `We don’t recognise ${code}. Check the code and try again.`;
    case "code_exhausted":
      return `${code} has been used up.`;
    case "code_expired":
      return isUpcoming
        ? `${code} can be used from ${formatDateTime(String(validFrom), timeZone)}.`
        : `${code} ended on ${formatDateTime(String(validTo), timeZone)}.`;
    default:
      return COMBINATION_MESSAGES[String(reason)] ?? describeError(error);
  }
}

function describeFullSections(
  sectionName: unknown,
  entryCount: number,
): string {
  return entryCount > 1
    ? `${entryCount} of your entries are in sections that have just filled. Joining a waitlist is free.`
    : `${sectionName} has just filled. Joining its waitlist is free.`;
}

export function toDraftProblem(error: Error, timeZone: string): DraftProblem {
  const details = error instanceof ApiError ? error.details : {};
  const entryIds = (details.entryIds ?? []) as string[];
  const createProblem = (
    remedy: Remedy | null,
    message = describeError(error),
  ): DraftProblem => ({ message, remedy, entryIds });

  if (
    hasErrorCode(
      error,
      "roster_size_invalid",
      "birth_date_required",
      "performer_ineligible",
      "performer_already_entered",
    )
  ) {
    const problem = { ...details, code: error.code } as RosterProblem;
    return createProblem(
      "changePerformers",
      `${details.sectionName}: ${describeRosterProblem(problem)}`,
    );
  }
  if (hasErrorCode(error, "code_invalid", "code_expired", "code_exhausted")) {
    return {
      ...createProblem("removeCode", describeCodeError(error, timeZone)),
      code: String(details.code),
    };
  }
  if (!(error instanceof ApiError)) return createProblem("retry");
  switch (error.code) {
    case "section_full":
      return createProblem(
        "joinWaitlist",
        describeFullSections(details.sectionName, entryIds.length),
      );
    case "section_not_full":
      return createProblem(
        "enterSection",
        `${details.sectionName} has a free place, so there’s no need to wait.`,
      );
    case "not_found":
      return entryIds.length > 0
        ? createProblem(
            "removeEntry",
            "The marked entry has a section or a performer that no longer exists.",
          )
        : createProblem("retry");
    case "code_combination_invalid":
      return createProblem("changeCodes", describeCodeError(error, timeZone));
    case "entries_not_open":
    case "late_code_required":
      return createProblem("changeCodes");
    case "entries_closed":
    case "competition_started":
      return createProblem(null);
    case "limit_exceeded":
      return createProblem(
        null,
        `You can have up to ${details.limit} unpaid entries at a time here. Remove some, or pay for earlier ones first.`,
      );
    default:
      return createProblem("retry");
  }
}

/** Why the wizard is back at its summary after creating `order`. */
export function describeOrderFailure(order: Order): string | null {
  const stage = getOrderStage(order);
  if (stage === "expired")
    return "The hold ended before you paid. Your entries are still here, so you can try again.";
  if (stage !== "held" || order.lastPaymentState !== "declined") return null;
  return "Your payment was declined, and you haven’t been charged. Your places are still held, so you can try again.";
}
