import { getInstant } from "../clock.ts";
import { getHostCompetition, getSection } from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { createId } from "../database/id.ts";
import { ApiError } from "../http/errors.ts";
import {
  findHostMessageByKey,
  insertHostMessage,
  listEntrantIds,
  listHostMessages,
} from "./host-message-repository.ts";
import type { HostMessage, HostMessageInput } from "./schemas.ts";
import { notifyUsers } from "./service.ts";

interface HostMessageRequest extends HostMessageInput {
  competitionId: string;
  idempotencyKey: string | null;
}

export function getHostMessages(
  context: Context,
  hostId: string,
  competitionId: string,
): HostMessage[] {
  getHostCompetition(context, hostId, competitionId);
  return listHostMessages(context.database, competitionId);
}

export function sendHostMessage(
  context: Context,
  hostId: string,
  request: HostMessageRequest,
): HostMessage {
  const { competitionId, sectionId, title, body } = request;
  return context.database.transaction(() => {
    getHostCompetition(context, hostId, competitionId);
    const earlierMessage = findEarlierMessage(context, request);
    if (earlierMessage) return earlierMessage;
    if (sectionId)
      assertSectionInCompetition(context, sectionId, competitionId);

    const userIds = listEntrantIds(context.database, competitionId, sectionId);
    const message = {
      ...request,
      id: createId(),
      recipientCount: userIds.length,
      sentAt: getInstant(context.clock),
    };
    insertHostMessage(context.database, message);
    notifyUsers(context, {
      userIds,
      type: "host_message",
      competitionId,
      title,
      body,
      target: { kind: "competition", id: competitionId },
      deduplicationKey: `host_message:${message.id}`,
    });
    return message;
  });
}

/** The message that an earlier attempt at the same request created. */
function findEarlierMessage(
  context: Context,
  { competitionId, idempotencyKey, sectionId, title, body }: HostMessageRequest,
): HostMessage | undefined {
  const message = findHostMessageByKey(
    context.database,
    competitionId,
    idempotencyKey,
  );
  if (!message) return undefined;
  if (
    message.sectionId !== sectionId ||
    message.title !== title ||
    message.body !== body
  ) {
    throw new ApiError(
      "idempotency_key_reused",
      `Idempotency-Key ${idempotencyKey} was used with a different body`,
    );
  }
  return message;
}

function assertSectionInCompetition(
  context: Context,
  sectionId: string,
  competitionId: string,
): void {
  if (getSection(context, sectionId).competitionId === competitionId) return;
  throw new ApiError("not_found", `Section ${sectionId} was not found`);
}
