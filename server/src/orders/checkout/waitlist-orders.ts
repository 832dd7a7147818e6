import { getInstant } from "../../clock.ts";
import { joinNames } from "../../common/text.ts";
import {
  getSection,
  getSectionAvailability,
} from "../../competitions/service.ts";
import type { Context } from "../../context.ts";
import { upsertEntry } from "../../entries/repository.ts";
import type { Entry } from "../../entries/schemas.ts";
import { getEntry } from "../../entries/service.ts";
import {
  closeOpenInvite,
  findWaitlistRequest,
  insertWaitlistRequest,
} from "../../entries/waitlist-repository.ts";
import { ApiError } from "../../http/errors.ts";
import {
  addCombinableCodes,
  getUsableCodes,
  resolveCodes,
} from "../codes/service.ts";
import type { OrderRecord } from "../repository.ts";
import type { WaitlistInput } from "../schemas.ts";
import { getOrderRecord } from "../service.ts";
import { runOrderTransaction } from "../transitions.ts";
import { loadCheckout } from "./checkout.ts";
import { assertEntryWindowOpen } from "./entry-checks.ts";
import { createEntryLine, createExtraLines } from "./entry-lines.ts";
import {
  completeEntryPlan,
  getEntriesOfOrders,
  getHeldOrdersWithFees,
} from "./entry-orders.ts";
import { assertRostersValid, resolveEntries } from "./entry-validation.ts";
import { storeOrder, type OrderPlan } from "./placement.ts";

export function joinWaitlist(
  context: Context,
  userId: string,
  sectionId: string,
  input: WaitlistInput,
): Entry {
  return runOrderTransaction(context, () => {
    const section = getSection(context, sectionId);
    const checkout = loadCheckout(context, userId, section.competitionId);
    const { competition } = checkout;
    // One draft can hold an order and waitlist entries, and its order may have taken a code's last use.
    const codes = resolveCodes(
      context,
      competition.id,
      input.codes,
      checkout.activeOrders.flatMap((order) => order.codes),
    );
    assertEntryWindowOpen(context, competition, codes);
    if (competition.startsAt <= getInstant(context.clock)) {
      throw new ApiError(
        "competition_started",
        `The waitlist closed when the competition started at ${competition.startsAt}`,
      );
    }
    const entry = resolveEntries(
      context,
      checkout,
      [{ ...input, sectionId }],
      [],
    )[0]!;
    assertRostersValid(checkout, [entry], checkout.activeEntries);
    if (!getSectionAvailability(context, section).isFull) {
      throw new ApiError(
        "section_not_full",
        `Section ${sectionId} has remaining capacity; create an order instead`,
        { sectionId, sectionName: section.name },
      );
    }
    upsertEntry(context.database, { ...entry.record, status: "waitlisted" });
    insertWaitlistRequest(context.database, entry.record.id, {
      extras: input.extras,
      codes: codes.map(({ code }) => code),
    });
    context.realtime.invalidateUser(userId, ["entries"]);
    return getEntry(context, userId, entry.record.id);
  });
}

/** The invite already holds the capacity, and is honoured after entries close. */
function planInviteOrder(context: Context, entry: Entry): OrderPlan {
  const checkout = loadCheckout(context, entry.userId, entry.competitionId);
  const request = findWaitlistRequest(context.database, entry.id);
  const mergedOrders = getHeldOrdersWithFees(checkout);
  const names = joinNames(entry.profiles);
  const optionalExtraIds = checkout.extras
    .filter(({ chargeMode }) => chargeMode === "optional")
    .map(({ id }) => id);
  const selections = (request?.extras ?? []).filter(({ extraId }) =>
    optionalExtraIds.includes(extraId),
  );
  const plan = completeEntryPlan(checkout, {
    entries: checkout.activeEntries.filter(({ id }) => id === entry.id),
    lines: [
      createEntryLine(entry, entry.section, names),
      ...createExtraLines(checkout.extras, selections, {
        entryId: entry.id,
        names,
      }),
    ],
    codes: addCombinableCodes(
      [],
      [
        ...mergedOrders.flatMap((order) => order.codes),
        ...getUsableCodes(context, entry.competitionId, request?.codes ?? []),
      ],
    ),
    carriedEntries: getEntriesOfOrders(checkout, mergedOrders),
    replacedOrders: mergedOrders,
  });
  return { ...plan, startsNewHold: true };
}

/** Accepting again returns the same order. */
export function acceptInvite(
  context: Context,
  userId: string,
  entryId: string,
): OrderRecord {
  return runOrderTransaction(context, () => {
    const entry = getEntry(context, userId, entryId);
    if (entry.invite?.state === "accepted" && entry.orderId) {
      return getOrderRecord(context, entry.orderId);
    }
    if (entry.invite?.state === "expired") {
      throw new ApiError(
        "invite_expired",
        `The invite of entry ${entryId} expired at ${entry.invite.expiresAt}`,
      );
    }
    if (entry.status !== "invited") {
      throw new ApiError(
        "invalid_state",
        `Entry status must be invited, received ${entry.status}`,
      );
    }
    closeOpenInvite(context.database, entryId, "accepted");
    return storeOrder(context, planInviteOrder(context, entry));
  });
}
