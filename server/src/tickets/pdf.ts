import { getUser } from "../auth/service.ts";
import { formatFullDateRange } from "../competitions/date-range.ts";
import { getPublishedCompetition } from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { getHost } from "../hosts/service.ts";
import { ApiError } from "../http/errors.ts";
import type { PdfBlock, PdfContent } from "../pdf/content.ts";
import { getPageSize } from "../pdf/render.ts";
import { listIssuedTickets } from "./repository.ts";

/** One ticket a page, so that each can be handed to a different person. */
export function buildTicketsPdf(
  context: Context,
  userId: string,
  competitionId: string,
): PdfContent {
  const tickets = listIssuedTickets(context.database, userId).filter(
    (ticket) => ticket.competitionId === competitionId,
  );
  if (tickets.length === 0) {
    throw new ApiError(
      "not_found",
      `The account has no tickets for competition ${competitionId}`,
    );
  }
  const competition = getPublishedCompetition(context, competitionId);
  const host = getHost(context, competition.hostId);
  const user = getUser(context, userId);

  return {
    title: tickets.length === 1 ? "Ticket" : "Tickets",
    subtitle: competition.name,
    footer: `${host.name} · ${host.email}`,
    pageSize: getPageSize(competition.country),
    blocks: tickets.flatMap((ticket, index): PdfBlock[] => [
      {
        kind: "highlight",
        label: `Ticket ${index + 1} of ${tickets.length}`,
        value: ticket.type,
        detail: competition.name,
      },
      {
        kind: "facts",
        facts: [
          { label: "When", value: formatFullDateRange(competition) },
          {
            label: "Where",
            value: `${competition.venueName}\n${competition.region}`,
          },
          { label: "Booked by", value: user.displayName || user.email },
        ],
      },
      {
        kind: "qrCode",
        payload: ticket.qrPayload,
        code: ticket.qrPayload.replace(/(.{4})(?=.)/g, "$1 "),
        caption: ticket.usedAt
          ? "This ticket has been used."
          : "Show this at the door, printed or on a phone. It can be scanned once.",
      },
      { kind: "pageBreak" },
    ]),
  };
}
