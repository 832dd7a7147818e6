import { getInstant } from "../clock.ts";
import type { Context } from "../context.ts";
import { getHost } from "../hosts/service.ts";
import { requireFound } from "../http/errors.ts";
import type { PaymentMethod } from "../http/fields.ts";
import { getEntryWindow } from "./entry-window.ts";
import { listExtras } from "./extra-repository.ts";
import {
  findCompetition,
  updateResultsReleasedAt,
  updateScheduleStatus,
} from "./repository.ts";
import type {
  Availability,
  Competition,
  EntryWindowState,
  Extra,
  Section,
} from "./schemas.ts";
import {
  countOccupancy,
  countOccupancyBySection,
  findSection,
  listSections,
  type Occupancy,
} from "./section-repository.ts";

const NO_OCCUPANCY: Occupancy = { occupiedCount: 0, waitlistCount: 0 };
const sectionNumberCollator = new Intl.Collator("en", { numeric: true });

export function getPublishedCompetition(
  context: Context,
  id: string,
): Competition {
  const competition = findCompetition(context.database, id);
  return requireFound(
    competition?.publishedAt ? competition : undefined,
    "Competition",
    id,
  );
}

export function getHostCompetition(
  context: Context,
  hostId: string,
  id: string,
): Competition {
  const competition = findCompetition(context.database, id);
  return requireFound(
    competition?.hostId === hostId ? competition : undefined,
    "Competition",
    id,
  );
}

export function getEntryWindowState(
  competition: Competition,
  now: Date | string,
): EntryWindowState {
  return getEntryWindow(competition, now).entryWindowState;
}

/** The methods that the host allows and the gateway supports. An invoice needs bank details. */
export function getOfferedPaymentMethods(
  context: Context,
  competition: Pick<Competition, "hostId" | "paymentMethods">,
): PaymentMethod[] {
  const { bankAccount } = getHost(context, competition.hostId);
  return competition.paymentMethods.filter(
    (method) =>
      context.paymentGateway.supportedMethods.includes(method) &&
      (method !== "invoice" || bankAccount !== null),
  );
}

export function getPosterUrl(
  context: Context,
  competition: Pick<Competition, "posterUrl" | "posterFileId">,
): string | null {
  if (competition.posterFileId === null) return competition.posterUrl;
  return `${context.config.publicUrl}/posters/${competition.posterFileId}`;
}

/** The public page, which opens in the app where that is installed. */
export function getShareUrl(context: Context, competitionId: string): string {
  return `${context.config.publicUrl}/c/${competitionId}`;
}

export function markSchedulePublished(context: Context, id: string): void {
  updateScheduleStatus(context.database, id);
}

export function markResultsReleased(context: Context, id: string): void {
  updateResultsReleasedAt(context.database, id, getInstant(context.clock));
}

export function getSection(context: Context, id: string): Section {
  return requireFound(findSection(context.database, id), "Section", id);
}

/** In syllabus order: 2 before 10 before 10A, then unnumbered sections as they were created. */
export function getSections(
  context: Context,
  competitionId: string,
): Section[] {
  return listSections(context.database, competitionId).sort(
    ({ sectionNumber: first }, { sectionNumber: second }) => {
      if (first === null || second === null)
        return Number(first === null) - Number(second === null);
      return sectionNumberCollator.compare(first, second);
    },
  );
}

export function getSectionAvailability(
  context: Context,
  section: Pick<Section, "id" | "capacity">,
): Occupancy & Availability {
  const now = getInstant(context.clock);
  const occupancy = countOccupancy(context.database, section.id, now);
  return { ...occupancy, ...calculateAvailability(section, occupancy) };
}

export function getSectionsWithAvailability(
  context: Context,
  competitionId: string,
): (Section & Availability)[] {
  const occupancyBySection = countOccupancyBySection(
    context.database,
    competitionId,
    getInstant(context.clock),
  );
  return getSections(context, competitionId).map((section) => ({
    ...section,
    ...calculateAvailability(
      section,
      occupancyBySection.get(section.id) ?? NO_OCCUPANCY,
    ),
  }));
}

export function getExtras(context: Context, competitionId: string): Extra[] {
  return listExtras(context.database, competitionId);
}

function calculateAvailability(
  { capacity }: Pick<Section, "capacity">,
  { occupiedCount, waitlistCount }: Occupancy,
): Availability {
  // Freed capacity belongs to the waitlist, so a newcomer cannot take it.
  const remainingCapacity =
    waitlistCount > 0 ? 0 : Math.max(0, capacity - occupiedCount);
  return { remainingCapacity, waitlistCount, isFull: remainingCapacity === 0 };
}
