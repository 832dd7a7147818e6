import { deleteUnlessReferenced } from "../common/foreign-keys.ts";
import type { Context } from "../context.ts";
import { createId } from "../database/id.ts";
import { assertWithinLimit, requireFound } from "../http/errors.ts";
import { deleteExtraRow, findExtra, upsertExtra } from "./extra-repository.ts";
import { findCompetition } from "./repository.ts";
import type { Extra, ExtraInput } from "./schemas.ts";
import { getExtras, getHostCompetition } from "./service.ts";

const MAX_EXTRAS_PER_COMPETITION = 100;

export function createExtra(
  context: Context,
  hostId: string,
  competitionId: string,
  input: ExtraInput,
): Extra {
  return context.database.transaction(() => {
    getHostCompetition(context, hostId, competitionId);
    assertWithinLimit(
      "extrasPerCompetition",
      getExtras(context, competitionId).length + 1,
      MAX_EXTRAS_PER_COMPETITION,
    );
    const extra = { ...input, id: createId(), competitionId };
    upsertExtra(context.database, extra);
    return extra;
  });
}

export function editExtra(
  context: Context,
  hostId: string,
  id: string,
  changes: Partial<ExtraInput>,
): Extra {
  return context.database.transaction(() => {
    const extra = { ...getHostExtra(context, hostId, id), ...changes };
    upsertExtra(context.database, extra);
    return extra;
  });
}

export function deleteExtra(
  context: Context,
  hostId: string,
  id: string,
): void {
  context.database.transaction(() => {
    const { name } = getHostExtra(context, hostId, id);
    deleteUnlessReferenced(`Extra "${name}"`, () =>
      deleteExtraRow(context.database, id),
    );
  });
}

function getHostExtra(context: Context, hostId: string, id: string): Extra {
  const extra = findExtra(context.database, id);
  const competition =
    extra && findCompetition(context.database, extra.competitionId);
  return requireFound(
    competition?.hostId === hostId ? extra : undefined,
    "Extra",
    id,
  );
}
