import { formatEntrants, formatShortNames } from "@/lib/entries/labels";
import { formatMoney } from "@/lib/money";
import type { Profile } from "@/lib/profiles/queries";
import { formatCount, getFirstName, joinParts } from "@/lib/text";
import { formatDate, getDateInZone } from "@/lib/time";
import type { AttentionItem } from "./queries";

type ItemOfKind<Kind> = Extract<AttentionItem, { kind: Kind }>;

interface AttentionWording {
  title: string;
  subtitle: string;
  isUrgent: boolean;
}

/** True when a first name alone would not say whose task an item is. */
export function hasSharedFirstName(profiles: Profile[]): boolean {
  const firstNames = profiles
    .filter(({ kind }) => kind === "performer")
    .map(({ name }) => getFirstName(name));
  return new Set(firstNames).size < firstNames.length;
}

export function describeAttentionItem(
  item: AttentionItem,
  now: number,
  usesFullNames = false,
): AttentionWording {
  if (item.kind === "payment") return describePayment(item, now);
  const names = usesFullNames ? formatEntrants(item) : formatShortNames(item);
  switch (item.kind) {
    case "invite":
      return {
        title: `A place opened up for ${names}`,
        subtitle: joinParts(
          item.sectionName,
          `accept within ${formatTimeLeft(item, now)}`,
        ),
        isUrgent: true,
      };
    case "music":
      return {
        title: `Add ${formatOwner(item, names)} music`,
        subtitle: joinParts(item.sectionName, formatDueDate(item, now)),
        isUrgent: isOverdue(item, now),
      };
    case "questions":
      return {
        title: `Answer ${formatCount(item.unansweredCount, "question")} for ${names}`,
        subtitle: item.sectionName,
        isUrgent: isOverdue(item, now),
      };
    case "waiver":
      return describeWaiver(item, names, now);
  }
}

function describePayment(
  item: ItemOfKind<"payment">,
  now: number,
): AttentionWording {
  const amount = formatMoney(item.outstandingMinor, item.currency);
  if (item.invoiceNumber) {
    return {
      title: `Pay your ${amount} invoice`,
      subtitle: joinParts(item.competitionName, formatDueDate(item, now)),
      isUrgent: isOverdue(item, now),
    };
  }
  return {
    title: `Pay ${amount} to finish your order`,
    subtitle: joinParts(
      item.competitionName,
      `held for ${formatTimeLeft(item, now)}`,
    ),
    isUrgent: true,
  };
}

function describeWaiver(
  item: ItemOfKind<"waiver">,
  names: string,
  now: number,
): AttentionWording {
  const waiver = `${formatOwner(item, names)} waiver`;
  if (item.hasMailFailed) {
    return {
      title: `Resend ${waiver}`,
      subtitle: `Not sent to ${item.signerEmail}`,
      isUrgent: true,
    };
  }
  const isUrgent = isOverdue(item, now);
  if (item.signerEmail) {
    return {
      title: `Waiting for ${waiver}`,
      subtitle: `Sent to ${item.signerEmail}`,
      isUrgent,
    };
  }
  return { title: `Sign ${waiver}`, subtitle: item.competitionName, isUrgent };
}

/** `Mia’s`, `James’s`, and `Juniors’` for a group with a plural name. */
function formatOwner(
  item: ItemOfKind<"music" | "waiver">,
  names: string,
): string {
  const isPlural =
    names.endsWith(" others") ||
    (names.endsWith("s") && item.performerIds.length > item.profiles.length);
  return isPlural ? `${names}’` : `${names}’s`;
}

function isOverdue({ dueAt }: AttentionItem, now: number): boolean {
  return Date.parse(dueAt) <= now;
}

function formatDueDate(item: AttentionItem, now: number): string {
  const date = formatDate(getDateInZone(item.dueAt, item.timeZone), "d MMM");
  // No-break spaces keep the day and the month on one line.
  const deadline = `due ${date}`.replaceAll(" ", "\u00a0");
  return isOverdue(item, now) ? `was ${deadline}` : deadline;
}

/** Rounds down, so that it never promises more time than is left. */
function formatTimeLeft({ dueAt }: AttentionItem, now: number): string {
  const minutes = Math.max(1, Math.floor((Date.parse(dueAt) - now) / 60_000));
  return minutes < 120
    ? formatCount(minutes, "minute")
    : formatCount(Math.floor(minutes / 60), "hour");
}
