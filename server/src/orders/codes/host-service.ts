import { getHostCompetition } from "../../competitions/service.ts";
import type { Context } from "../../context.ts";
import { createId } from "../../database/id.ts";
import { ApiError, requireFound } from "../../http/errors.ts";
import {
  findCode,
  findCodeByText,
  listCodes,
  upsertCode,
} from "./repository.ts";
import type { Code, CodeChanges, CodeInput } from "./schemas.ts";

function saveCode(context: Context, code: Code): Code {
  const { validFrom, validTo, maxUses, useCount } = code;
  if (code.percentOff && code.amountOffMinor) {
    throw new ApiError(
      "validation_failed",
      "At most one of percentOff and amountOffMinor may be set",
    );
  }
  if (validFrom && validTo && validTo <= validFrom) {
    throw new ApiError(
      "validation_failed",
      `validTo must be after validFrom ${validFrom}, received ${validTo}`,
    );
  }
  if (maxUses !== null && maxUses < useCount) {
    throw new ApiError(
      "invalid_state",
      `maxUses must be at least useCount ${useCount}, received ${maxUses}`,
    );
  }
  upsertCode(context.database, code);
  return code;
}

export function getHostCodes(
  context: Context,
  hostId: string,
  competitionId: string,
): Code[] {
  getHostCompetition(context, hostId, competitionId);
  return listCodes(context.database, competitionId);
}

export function createCode(
  context: Context,
  hostId: string,
  competitionId: string,
  input: CodeInput,
): Code {
  return context.database.transaction(() => {
    getHostCompetition(context, hostId, competitionId);
    if (findCodeByText(context.database, competitionId, input.code)) {
      throw new ApiError(
        "duplicate_record",
        `Code ${input.code} already exists in competition ${competitionId}`,
      );
    }
    return saveCode(context, {
      ...input,
      id: createId(),
      competitionId,
      useCount: 0,
    });
  });
}

export function editCode(
  context: Context,
  hostId: string,
  id: string,
  changes: CodeChanges,
): Code {
  return context.database.transaction(() => {
    const code = requireFound(findCode(context.database, id), "Code", id);
    getHostCompetition(context, hostId, code.competitionId);
    return saveCode(context, { ...code, ...changes });
  });
}
