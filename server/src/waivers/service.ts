import { getInstant } from "../clock.ts";
import type { Context } from "../context.ts";
import { createId } from "../database/id.ts";
import { createToken, hashToken } from "../database/tokens.ts";
import type { Entry } from "../entries/schemas.ts";
import { getEntry, getHostEntry } from "../entries/service.ts";
import { getOwnedFile } from "../files/service.ts";
import { ApiError, requireFound } from "../http/errors.ts";
import { enqueueMail } from "../mail/outbox.ts";
import { recordMailInInbox } from "../notifications/service.ts";
import { getActiveEntry } from "../preparation/service.ts";
import {
  createRequestMail,
  createSignedCopyMail,
  summariseNames,
} from "./mail.ts";
import {
  deleteUserWaivers,
  findSignature,
  findWaiverLink,
  upsertRequest,
  upsertSignature,
  type Signature,
  type WaiverKey,
  type WaiverLink,
} from "./repository.ts";
import type { SignatureInput, SignedWaiver } from "./schemas.ts";

export function signWaiver(
  context: Context,
  userId: string,
  entryId: string,
  input: SignatureInput,
): Entry {
  return context.database.transaction(() => {
    const entry = getActiveEntry(context, userId, entryId);
    const { text } = getUnsignedWaiver(entry);
    assertTextUnchanged(text, hashToken(input.text));
    getOwnedFile(context, { userId }, input.signatureImageId, "signature");
    recordSignature(context, entry, { ...input, signerEmail: null });
    return getEntry(context, userId, entryId);
  });
}

/** Emails a new link, which invalidates the earlier one. */
export function requestSignature(
  context: Context,
  userId: string,
  entryId: string,
  signerEmail: string,
): Entry {
  return context.database.transaction(() => {
    const entry = getActiveEntry(context, userId, entryId);
    getUnsignedWaiver(entry);
    const token = createToken();
    const url = `${context.config.publicUrl}/waivers/${token}`;
    const mailId = enqueueMail(context, {
      ...createRequestMail(entry, url),
      to: signerEmail,
      userId,
    });
    upsertRequest(context.database, {
      ...getWaiverKey(entry),
      id: createId(),
      signerEmail,
      tokenHash: hashToken(token),
      mailId,
    });
    recordMailInInbox(context, {
      userId,
      mailId,
      competitionId: entry.competitionId,
      title: `Waiver for ${summariseNames(entry.performers.map(({ name }) => name))}`,
      body: `We couldn’t deliver the email to ${signerEmail}. Check the address and send it again.`,
      target: { kind: "entry", id: entryId },
    });
    context.realtime.invalidateUser(userId, ["entries", "messages"]);
    return getEntry(context, userId, entryId);
  });
}

export function resolveWaiverLink(
  context: Context,
  token: string,
): WaiverLink | undefined {
  return findWaiverLink(
    context.database,
    hashToken(token),
    getInstant(context.clock),
  );
}

export function getSignableLink(context: Context, token: string): WaiverLink {
  const link = resolveWaiverLink(context, token);
  if (!link) {
    throw new ApiError(
      "waiver_link_invalid",
      "token is unknown, was replaced, or ended with its competition",
    );
  }
  assertUnsigned(link);
  return link;
}

export function signWaiverByLink(
  context: Context,
  token: string,
  input: { signedName: string; signatureImageId: string; textHash: string },
): void {
  context.database.transaction(() => {
    const link = getSignableLink(context, token);
    const { text, signerEmail } = link;
    assertTextUnchanged(text, input.textHash);
    const signature = recordSignature(context, link, {
      text,
      signerEmail,
      signedName: input.signedName,
      signatureImageId: input.signatureImageId,
    });
    if (!signerEmail) return;
    enqueueMail(context, {
      ...createSignedCopyMail(link, signature),
      to: signerEmail,
      userId: link.userId,
    });
  });
}

export function getSignedWaiverForHost(
  context: Context,
  hostId: string,
  entryId: string,
): SignedWaiver {
  const entry = getHostEntry(context, hostId, entryId);
  const signature = requireFound(
    findSignature(context.database, entry),
    "Signed waiver of entry",
    entryId,
  );
  const performerNames = entry.performers.map(({ name }) => name);
  return { ...signature, performerNames };
}

export function deleteWaiverData(context: Context, userId: string): void {
  deleteUserWaivers(context.database, userId);
}

function getWaiverKey({
  userId,
  competitionId,
  performerIds,
}: WaiverKey): WaiverKey {
  return { userId, competitionId, performerIds };
}

function getUnsignedWaiver(entry: Entry): { text: string } {
  const waiver = requireFound(
    entry.waiver ?? undefined,
    "Waiver of entry",
    entry.id,
  );
  assertUnsigned(waiver);
  return waiver;
}

function assertUnsigned({ state }: { state: string }): void {
  if (state !== "signed") return;
  throw new ApiError("waiver_already_signed", "The waiver is already signed");
}

/** The host can edit the text between the moment that it is read and the moment of signing. */
function assertTextUnchanged(currentText: string, seenTextHash: string): void {
  if (hashToken(currentText) === seenTextHash) return;
  throw new ApiError(
    "invalid_state",
    "The waiver text differs from the text that the signer saw",
    { reason: "text_changed" },
  );
}

function recordSignature(
  context: Context,
  key: WaiverKey,
  input: Omit<Signature, "signedAt">,
): Signature {
  const signature = { ...input, signedAt: getInstant(context.clock) };
  upsertSignature(context.database, {
    ...getWaiverKey(key),
    ...signature,
    id: createId(),
  });
  context.realtime.invalidateUser(key.userId, ["entries"]);
  return signature;
}
