import type { AlertArea } from "@/lib/alerts/area";
import type { Schemas } from "@/lib/api/types";
import { COUNTRY_NAMES } from "@/lib/competitions/labels";

export interface AreaFieldsProps {
  area: AlertArea;
  onChange(changes: Partial<AlertArea>): void;
}

export const COUNTRY_OPTIONS = Object.entries(COUNTRY_NAMES).map(
  ([value, label]) => ({ value: value as Schemas["Country"], label }),
);

/** Regions belong to their country, so a change of country clears them. */
export function selectCountry(
  { area, onChange }: AreaFieldsProps,
  country: Schemas["Country"],
): void {
  if (country !== area.country) onChange({ country, regions: [] });
}
