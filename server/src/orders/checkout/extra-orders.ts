import { getInstant } from "../../clock.ts";
import { joinNames } from "../../common/text.ts";
import {
  getExtras,
  getPublishedCompetition,
} from "../../competitions/service.ts";
import type { Context } from "../../context.ts";
import type { ExtraSelection } from "../../entries/schemas.ts";
import { getEntry } from "../../entries/service.ts";
import { ApiError } from "../../http/errors.ts";
import { createExtraLines } from "./entry-lines.ts";
import type { OrderPlan } from "./placement.ts";

export function planExtrasOrder(
  context: Context,
  userId: string,
  entryId: string,
  selections: ExtraSelection[],
): OrderPlan {
  const entry = getEntry(context, userId, entryId);
  const competition = getPublishedCompetition(context, entry.competitionId);
  if (competition.endsAt <= getInstant(context.clock)) {
    throw new ApiError(
      "competition_finished",
      `The competition ended at ${competition.endsAt}`,
    );
  }
  if (!entry.canAddExtras) {
    throw new ApiError(
      "invalid_state",
      `Extras need a paid or invoiced entry, but entry ${entryId} has status ${entry.status}`,
      { status: entry.status },
    );
  }
  return {
    userId,
    competition,
    kind: "extras",
    chargeLines: createExtraLines(
      getExtras(context, competition.id),
      selections,
      { entryId, names: joinNames(entry.profiles) },
    ),
  };
}
