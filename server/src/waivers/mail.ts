import { formatNames } from "../common/text.ts";
import type { Entry } from "../entries/schemas.ts";
import { formatDate, formatVenueDateTime } from "../http/format.ts";
import type { OutgoingMail } from "../mail/outbox.ts";
import type { Signature, WaiverLink } from "./repository.ts";

type MailBody = Pick<OutgoingMail, "subject" | "content">;

const MAX_SUBJECT_NAME_COUNT = 3;

/** A group can have 200 members, which no subject line holds. */
export function summariseNames(names: string[]): string {
  if (names.length <= MAX_SUBJECT_NAME_COUNT) return formatNames(names);
  return `${names[0]} and ${names.length - 1} others`;
}

export function createRequestMail(entry: Entry, url: string): MailBody {
  const names = entry.performers.map(({ name }) => name);
  const heading = `Please sign the waiver for ${summariseNames(names)}`;
  return {
    subject: heading,
    content: {
      overline: entry.competition.name,
      heading,
      paragraphs: [
        "The competition needs a waiver from a parent or guardian. You can read and sign it on a phone or a computer, with no account.",
        "If you weren’t expecting this email, you can ignore it.",
      ],
      facts: [
        { label: "Performing", value: formatNames(names) },
        { label: "Starts", value: formatDate(entry.competition.startDate) },
        { label: "Venue", value: entry.competition.venueName },
      ],
      action: { label: "Read and sign", url },
    },
  };
}

export function createSignedCopyMail(
  link: WaiverLink,
  signature: Signature,
): MailBody {
  const heading = `Your copy of the waiver for ${summariseNames(link.performerNames)}`;
  return {
    subject: heading,
    content: {
      overline: link.competitionName,
      heading,
      paragraphs: [signature.text],
      facts: [
        { label: "Performing", value: formatNames(link.performerNames) },
        { label: "Signed by", value: signature.signedName },
        {
          label: "Signed on",
          value: formatVenueDateTime(signature.signedAt, link.timeZone),
        },
      ],
    },
  };
}
