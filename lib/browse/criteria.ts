import { useAtom } from "jotai";
import { useState } from "react";
import { useIsSignedIn } from "@/lib/session/hooks";
import { createStoredAtom } from "@/lib/storage/stored-atom";
import { NO_FILTERS, type Filters } from "./filters";

export interface Criteria {
  searchText: string;
  filters: Filters;
  isFavouritesOnly: boolean;
  isFinished: boolean;
}

/** Most families look in one country only, so that filter survives a restart. */
const countryAtom = createStoredAtom<string | null>(
  "device",
  "browse-country",
  null,
);

export const CLEARED_CRITERIA = {
  searchText: "",
  filters: NO_FILTERS,
  isFavouritesOnly: false,
};

export function hasActiveFilters({
  searchText,
  filters,
  isFavouritesOnly,
}: Criteria): boolean {
  return (
    searchText.trim() !== "" ||
    isFavouritesOnly ||
    Object.values(filters).some(Boolean)
  );
}

export function describeResultCount(
  resultCount: number,
  criteria: Criteria,
): string {
  if (resultCount === 0 && hasActiveFilters(criteria)) return "No matches";
  return `${resultCount} ${criteria.isFinished ? "finished" : "coming up"}`;
}

export function useCriteria(): [
  Criteria,
  (changes: Partial<Criteria>) => void,
] {
  const isSignedIn = useIsSignedIn();
  const [country, setCountry] = useAtom(countryAtom);
  const [criteria, setCriteria] = useState<Criteria>({
    ...CLEARED_CRITERIA,
    filters: { ...NO_FILTERS, country },
    isFinished: false,
  });

  function changeCriteria(changes: Partial<Criteria>): void {
    if (changes.filters) setCountry(changes.filters.country);
    setCriteria((current) => ({ ...current, ...changes }));
  }

  return [
    { ...criteria, isFavouritesOnly: criteria.isFavouritesOnly && isSignedIn },
    changeCriteria,
  ];
}
