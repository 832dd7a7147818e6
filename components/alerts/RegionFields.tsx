import { useState, type ReactElement } from "react";
import Card from "@/components/ui/Card";
import CardList from "@/components/ui/CardList";
import ChoiceRow from "@/components/ui/ChoiceRow";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import OptionSheet from "@/components/ui/OptionSheet";
import QueryBoundary from "@/components/ui/QueryBoundary";
import SearchField from "@/components/ui/SearchField";
import SectionHeading from "@/components/ui/SectionHeading";
import Text from "@/components/ui/Text";
import { useRegions } from "@/lib/alerts/queries";
import { COUNTRY_NAMES } from "@/lib/competitions/labels";
import {
  createSearchMatcher,
  formatList,
  normaliseSearchText,
} from "@/lib/text";
import {
  COUNTRY_OPTIONS,
  selectCountry,
  type AreaFieldsProps,
} from "./area-fields";

/** A shorter list is quicker to scan than to search. */
const MIN_SEARCHABLE_COUNT = 21;

export default function RegionFields(props: AreaFieldsProps): ReactElement {
  const { country, regions } = props.area;
  const query = useRegions(country);
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  return (
    <>
      <Card>
        <ListRow
          leading={<IconTile icon="globe" />}
          title={COUNTRY_NAMES[country]}
          subtitle={formatList(regions) || "Change country"}
          aria-label={`Country: ${COUNTRY_NAMES[country]}`}
          onPress={() => setIsChoosingCountry(true)}
        />
      </Card>
      <SectionHeading title="Choose regions" />
      <QueryBoundary query={query} isInline>
        {(names) => <RegionList key={country} {...props} names={names} />}
      </QueryBoundary>
      {isChoosingCountry && (
        <OptionSheet
          title="Country"
          options={COUNTRY_OPTIONS}
          value={country}
          onChange={(value) => selectCountry(props, value)}
          onClose={() => setIsChoosingCountry(false)}
        />
      )}
    </>
  );
}

function RegionList({
  area: { regions },
  onChange,
  names,
}: AreaFieldsProps & { names: string[] }): ReactElement {
  const [searchText, setSearchText] = useState("");
  // A host's own region leaves `names` when its competition ends, and must stay removable.
  const [initialRegions] = useState(regions);
  const allNames = [...new Set([...names, ...initialRegions])];
  const isMatch = createSearchMatcher(searchText);
  const matchingNames = allNames.filter((name) =>
    isMatch(normaliseSearchText(name)),
  );

  function toggleRegion(name: string): void {
    onChange({
      regions: regions.includes(name)
        ? regions.filter((region) => region !== name)
        : [...regions, name],
    });
  }

  return (
    <>
      {allNames.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          label="Search regions"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matchingNames.length === 0 ? (
        <Text color="muted" isCentered>
          No region matches. Check the spelling, or try Distance.
        </Text>
      ) : (
        <CardList>
          {matchingNames.map((name) => (
            <ChoiceRow
              key={name}
              role="checkbox"
              title={name}
              isSelected={regions.includes(name)}
              onPress={() => toggleRegion(name)}
            />
          ))}
        </CardList>
      )}
    </>
  );
}
