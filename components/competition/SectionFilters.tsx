import type { ReactElement } from "react";
import Button from "@/components/ui/Button";
import Chip from "@/components/ui/Chip";
import ChipRow from "@/components/ui/ChipRow";
import EmptyState from "@/components/ui/EmptyState";
import SearchField from "@/components/ui/SearchField";
import { SECTION_KIND_NAMES } from "@/lib/competitions/labels";
import type { SectionSearch } from "@/lib/competitions/section-search";

export default function SectionFilters({
  search,
}: {
  search: SectionSearch;
}): ReactElement {
  const { kinds, kind, setKind, searchText, setSearchText, matches } = search;
  if (kinds.length === 0) {
    return (
      <EmptyState
        icon="list"
        title="No sections yet"
        message="The host hasn’t added any. Check back before entries close."
      />
    );
  }

  function clearSearch(): void {
    setSearchText("");
    setKind(null);
  }

  return (
    <>
      <SearchField
        label="Search sections"
        value={searchText}
        onChangeText={setSearchText}
      />
      {kinds.length > 1 && (
        <ChipRow>
          {[null, ...kinds].map((option) => (
            <Chip
              key={option}
              kind="radio"
              label={option ? SECTION_KIND_NAMES[option] : "All"}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </ChipRow>
      )}
      {matches.length === 0 && (
        <EmptyState
          icon="search"
          title="No sections match"
          message="Try a style, an age group or a section number."
        >
          <Button
            label="Show all sections"
            variant="secondary"
            onPress={clearSearch}
          />
        </EmptyState>
      )}
    </>
  );
}
