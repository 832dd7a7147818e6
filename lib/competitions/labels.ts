import type { Schemas } from "@/lib/api/types";
import { formatMoney, type Currency } from "@/lib/money";
import { PAYMENT_METHOD_NAMES } from "@/lib/orders/labels";
import { formatCount, formatList, joinParts } from "@/lib/text";
import { formatDate, formatMinutesAndSeconds } from "@/lib/time";

type Section = Schemas["Section"];

export const COUNTRY_NAMES: Record<Schemas["Country"], string> = {
  NZ: "New Zealand",
  AU: "Australia",
  GB: "United Kingdom",
  US: "United States",
};

export const TYPE_NAMES: Record<Schemas["CompetitionType"], string> = {
  dance: "Dance",
  music: "Music",
  speech: "Speech",
  drama: "Drama",
};

export const SECTION_KIND_NAMES: Record<Schemas["SectionKind"], string> = {
  solo: "Solo",
  duo: "Duo",
  trio: "Trio",
  group: "Group",
};

/** `Fri 9 – Sun 11 July 2027`, naming a month or a year twice only when it changes. */
export function formatFullDateRange(
  startDate: string,
  endDate: string,
): string {
  const end = formatDate(endDate, "EEE d MMMM yyyy");
  if (startDate === endDate) return end;
  const month = startDate.slice(0, 7) === endDate.slice(0, 7) ? "" : " MMMM";
  const year = startDate.slice(0, 4) === endDate.slice(0, 4) ? "" : " yyyy";
  return `${formatDate(startDate, `EEE d${month}${year}`)} – ${end}`;
}

export function formatPrice(amountMinor: number, currency: Currency): string {
  return amountMinor === 0 ? "Free" : formatMoney(amountMinor, currency);
}

/** `Ages 10–11 · 4–40 performers · 2:30 max` */
export function describeSection(section: Section): string {
  const { minSize, maxSize, timeLimitSeconds } = section;
  return joinParts(
    describeAges(section),
    minSize === maxSize
      ? SECTION_KIND_NAMES[section.kind]
      : `${minSize}–${maxSize} performers`,
    timeLimitSeconds !== null &&
      `${formatMinutesAndSeconds(timeLimitSeconds)}\u00A0max`,
  );
}

export function hasAgeLimit({ minAge, maxAge }: Section): boolean {
  return minAge !== null || maxAge !== null;
}

function describeAges({ minAge, maxAge }: Section): string {
  if (minAge === null)
    return maxAge === null ? "Any age" : `Ages up to ${maxAge}`;
  if (maxAge === null) return `Ages ${minAge}+`;
  return minAge === maxAge ? `Age ${minAge}` : `Ages ${minAge}–${maxAge}`;
}

export function describeAvailability({
  isFull,
  waitlistCount,
  remainingCapacity,
}: Section): string {
  if (!isFull) return `${formatCount(remainingCapacity, "place")} left`;
  return joinParts("Full", waitlistCount > 0 && `${waitlistCount} waiting`);
}

export function describePaymentMethods(
  methods: Schemas["PaymentMethod"][],
): string {
  const names = methods.map((method) =>
    PAYMENT_METHOD_NAMES[method].toLowerCase(),
  );
  if (names.length === 0) return "Ask the host how to pay";
  return `Pay by ${formatList(names, "or")}`;
}
