import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AlertStatusPill from "@/components/alerts/AlertStatusPill";
import Chip from "@/components/ui/Chip";
import ChipRow from "@/components/ui/ChipRow";
import OptionSheet from "@/components/ui/OptionSheet";
import SearchField from "@/components/ui/SearchField";
import type { Criteria } from "@/lib/browse/criteria";
import {
  changeFilter,
  formatFilterValue,
  listFilterOptions,
  type FilterName,
  type IndexedCompetition,
} from "@/lib/browse/filters";
import { useRequireSession } from "@/lib/session/hooks";
import { formatCount } from "@/lib/text";
import { spacing } from "@/lib/theme";

const FILTER_TITLES: Record<FilterName, string> = {
  month: "Month",
  type: "Type",
  country: "Country",
  region: "Region",
};
const FILTER_NAMES = Object.keys(FILTER_TITLES) as FilterName[];

interface FilterBarProps {
  criteria: Criteria;
  candidates: IndexedCompetition[];
  onChange(changes: Partial<Criteria>): void;
}

export default function FilterBar({
  criteria,
  candidates,
  onChange,
}: FilterBarProps): ReactElement {
  const { searchText, filters, isFavouritesOnly, isFinished } = criteria;
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);
  const requireSession = useRequireSession();

  return (
    <View style={styles.bar}>
      <SearchField
        label="Search competitions"
        value={searchText}
        onChangeText={(text) => onChange({ searchText: text })}
      />
      <View>
        <ChipRow>
          {FILTER_NAMES.map((name) => {
            const valueLabel =
              filters[name] && formatFilterValue(name, filters[name]);
            return (
              <Chip
                key={name}
                kind="menu"
                label={valueLabel ?? FILTER_TITLES[name]}
                accessibilityLabel={`${FILTER_TITLES[name]}: ${valueLabel ?? "any"}`}
                isSelected={valueLabel !== null}
                onPress={() => setOpenFilter(name)}
              />
            );
          })}
        </ChipRow>
        <ChipRow>
          <AlertStatusPill />
          <Chip
            label="Favourites"
            isSelected={isFavouritesOnly}
            onPress={() =>
              requireSession(() =>
                onChange({ isFavouritesOnly: !isFavouritesOnly }),
              )
            }
          />
          <Chip
            label="Finished"
            isSelected={isFinished}
            onPress={() =>
              onChange({
                isFinished: !isFinished,
                filters: { ...filters, month: null },
              })
            }
          />
        </ChipRow>
      </View>
      {openFilter && (
        <OptionSheet
          title={FILTER_TITLES[openFilter]}
          value={filters[openFilter]}
          options={[
            { value: null, label: `Any ${openFilter}` },
            ...listFilterOptions(candidates, filters, openFilter).map(
              ({ matchCount, ...option }) => ({
                ...option,
                description: formatCount(matchCount, "competition"),
              }),
            ),
          ]}
          onChange={(value) =>
            onChange({ filters: changeFilter(filters, openFilter, value) })
          }
          onClose={() => setOpenFilter(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingBottom: spacing.sm },
});
