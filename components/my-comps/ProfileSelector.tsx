import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import CardSegment from "@/components/ui/CardSegment";
import Chip from "@/components/ui/Chip";
import ChoiceRow from "@/components/ui/ChoiceRow";
import SearchField from "@/components/ui/SearchField";
import SegmentedControl from "@/components/ui/SegmentedControl";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { useIsLargeText } from "@/lib/accessibility";
import type { Schemas } from "@/lib/api/types";
import { searchProfiles, sortProfiles } from "@/lib/profiles/profile-list";
import { getFirstName } from "@/lib/text";
import { spacing } from "@/lib/theme";

const MAX_SEGMENT_COUNT = 4;
/** The characters that fit in all segments together, at a width of 320. */
const MAX_TOTAL_LABEL_LENGTH = 26;
const EVERYONE = { value: null, label: "Everyone" };

interface ProfileSelectorProps {
  profiles: Schemas["Profile"][];
  /** Null stands for everyone. */
  profileId: string | null;
  onChange(profileId: string | null): void;
}

/** Segments for a family, and a searchable sheet for a studio. */
export default function ProfileSelector({
  profiles,
  profileId,
  onChange,
}: ProfileSelectorProps): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLargeText = useIsLargeText();
  if (profiles.length < 2) return null;

  const segments = [
    EVERYONE,
    ...profiles.map(({ id, kind, name }) => ({
      value: id,
      label: kind === "group" ? name : getFirstName(name),
    })),
  ];
  const labels = segments.map(({ label }) => label);
  const canUseSegments =
    !isLargeText &&
    labels.length <= MAX_SEGMENT_COUNT &&
    labels.join("").length <= MAX_TOTAL_LABEL_LENGTH &&
    new Set(labels).size === labels.length;
  if (canUseSegments) {
    return (
      <SegmentedControl<string | null>
        label="Whose season"
        options={segments}
        value={profileId}
        onChange={onChange}
      />
    );
  }

  function selectProfile(selectedId: string | null): void {
    setIsSheetOpen(false);
    onChange(selectedId);
  }

  const label =
    profiles.find(({ id }) => id === profileId)?.name ?? EVERYONE.label;
  return (
    <View style={styles.chip}>
      <Chip
        kind="menu"
        icon="person"
        label={label}
        accessibilityLabel={`Whose season: ${label}`}
        isSelected={profileId !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Whose season?"
          isFullHeight
          onClose={() => setIsSheetOpen(false)}
        >
          <ProfileOptions
            profiles={profiles}
            profileId={profileId}
            onChange={selectProfile}
          />
        </Sheet>
      )}
    </View>
  );
}

function ProfileOptions({
  profiles,
  profileId,
  onChange,
}: ProfileSelectorProps): ReactElement {
  const [searchText, setSearchText] = useState("");
  const matches = searchProfiles(sortProfiles(profiles), searchText).map(
    ({ id, name }) => ({ value: id, label: name }),
  );
  const options = searchText ? matches : [EVERYONE, ...matches];

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search by name"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlashList
        data={options}
        keyExtractor={({ value }) => value ?? "everyone"}
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === options.length - 1}
          >
            <ChoiceRow
              role="radio"
              title={item.label}
              isSelected={item.value === profileId}
              onPress={() => onChange(item.value)}
            />
          </CardSegment>
        )}
        ListEmptyComponent={
          <Text color="muted" isCentered>
            Nobody matches that name.
          </Text>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: "row" },
  search: { padding: spacing.lg },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
