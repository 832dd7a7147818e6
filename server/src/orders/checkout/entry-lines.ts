import type { Extra, Section } from "../../competitions/schemas.ts";
import type { EntryRecord } from "../../entries/repository.ts";
import type { ExtraSelection } from "../../entries/schemas.ts";
import { ApiError, requireFound } from "../../http/errors.ts";
import { createLine } from "../pricing.ts";
import type { OrderRecord } from "../repository.ts";
import type { OrderLine } from "../schemas.ts";

type NamedProfile = { id: string; name: string };

export function createEntryLine(
  entry: Pick<EntryRecord, "id" | "title">,
  section: Pick<Section, "name" | "sectionNumber" | "feeMinor">,
  names: string,
): OrderLine {
  return createLine({
    kind: "entry",
    description: section.sectionNumber
      ? `${section.sectionNumber}. ${section.name}`
      : section.name,
    detail: entry.title ? `${names} · ${entry.title}` : names,
    unitPriceMinor: section.feeMinor,
    entryId: entry.id,
  });
}

/** An extra that is selected twice becomes one line with the quantities added. */
export function createExtraLines(
  extras: Extra[],
  selections: ExtraSelection[],
  { entryId, names }: { entryId: string; names: string },
): OrderLine[] {
  const quantities = new Map<string, number>();
  for (const { extraId, qty } of selections) {
    quantities.set(extraId, (quantities.get(extraId) ?? 0) + qty);
  }
  return [...quantities].map(([extraId, qty]) => {
    const extra = requireFound(
      extras.find(({ id }) => id === extraId),
      "Extra",
      extraId,
    );
    if (extra.chargeMode !== "optional") {
      throw new ApiError(
        "validation_failed",
        `Extra ${extraId} has chargeMode ${extra.chargeMode}, so it is added automatically`,
        { extraId },
      );
    }
    return createLine({
      kind: "extra",
      description: extra.name,
      detail: names,
      unitPriceMinor: extra.priceMinor,
      qty,
      entryId,
      extraId,
    });
  });
}

export function hasCompulsoryFee(order: OrderRecord): boolean {
  return order.lines.some(({ kind }) => kind === "compulsory_fee");
}

function getFeeKey(line: OrderLine): string {
  return `${line.extraId}:${line.performerId}`;
}

/** Removes each compulsory fee that one of `orders` already charges. */
export function omitChargedFees(
  lines: OrderLine[],
  orders: OrderRecord[],
): OrderLine[] {
  const chargedKeys = new Set(
    orders
      .flatMap((order) => order.lines)
      .filter(({ kind }) => kind === "compulsory_fee")
      .map(getFeeKey),
  );
  return lines.filter(
    (line) =>
      line.kind !== "compulsory_fee" || !chargedKeys.has(getFeeKey(line)),
  );
}

export function createCompulsoryFeeLines(
  extras: Extra[],
  performers: NamedProfile[],
): OrderLine[] {
  return extras.flatMap((extra) => {
    if (extra.chargeMode === "optional") return [];
    const line = createLine({
      kind: "compulsory_fee",
      description: extra.name,
      unitPriceMinor: extra.priceMinor,
      extraId: extra.id,
    });
    if (extra.chargeMode === "per_account") return [line];
    return performers.map(({ id, name }) => ({
      ...line,
      performerId: id,
      detail: name,
    }));
  });
}

/** The charges that remain when `entries` are the account's only paid or unpaid entries. */
export function retainLinesOfEntries(
  chargeLines: OrderLine[],
  entries: EntryRecord[],
): OrderLine[] {
  const entryIds = new Set(entries.map(({ id }) => id));
  const performerIds = new Set(entries.flatMap((entry) => entry.performerIds));
  return chargeLines.filter((line) => {
    if (line.entryId) return entryIds.has(line.entryId);
    if (line.performerId) return performerIds.has(line.performerId);
    return line.kind !== "compulsory_fee" || entries.length > 0;
  });
}
