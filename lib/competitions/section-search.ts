import { useMemo, useState } from "react";
import type { Schemas } from "@/lib/api/types";
import { createSearchMatcher, normaliseSearchText } from "@/lib/text";
import { SECTION_KIND_NAMES } from "./labels";

type Section = Schemas["Section"];
type Kind = Section["kind"];

const NO_SECTIONS: Section[] = [];

export interface SectionSearch {
  searchText: string;
  setSearchText(searchText: string): void;
  /** Null matches every kind. */
  kind: Kind | null;
  setKind(kind: Kind | null): void;
  /** The kinds that the competition has. */
  kinds: Kind[];
  matches: Section[];
}

/** Matches the number, the name and the kind. The section with exactly the typed number comes first. */
export function useSectionSearch(sections = NO_SECTIONS): SectionSearch {
  const [searchText, setSearchText] = useState("");
  const [kind, setKind] = useState<Kind | null>(null);

  const index = useMemo(
    () =>
      sections.map((section) => ({
        section,
        text: normaliseSearchText(
          `${section.sectionNumber ?? ""} ${section.name} ${section.kind}`,
        ),
      })),
    [sections],
  );

  const matches = useMemo(() => {
    const isMatch = createSearchMatcher(searchText);
    const typedNumber = searchText.trim().toLowerCase();
    const getRank = (section: Section): number =>
      section.sectionNumber?.toLowerCase() === typedNumber ? 0 : 1;
    return index
      .filter(
        ({ section, text }) =>
          (kind === null || section.kind === kind) && isMatch(text),
      )
      .map(({ section }) => section)
      .sort((first, second) => getRank(first) - getRank(second));
  }, [index, searchText, kind]);

  const kinds = (Object.keys(SECTION_KIND_NAMES) as Kind[]).filter((option) =>
    sections.some((section) => section.kind === option),
  );
  return { searchText, setSearchText, kind, setKind, kinds, matches };
}
