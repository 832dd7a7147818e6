import { useState, type ReactElement } from "react";
import Button from "@/components/ui/Button";
import CardList from "@/components/ui/CardList";
import ChoiceRow from "@/components/ui/ChoiceRow";
import Notice from "@/components/ui/Notice";
import QueryBoundary from "@/components/ui/QueryBoundary";
import SearchField from "@/components/ui/SearchField";
import SectionHeading from "@/components/ui/SectionHeading";
import Text from "@/components/ui/Text";
import { MAX_GROUP_SIZE } from "@/lib/profiles/profile-form";
import {
  describeProfile,
  MIN_SEARCHABLE_PROFILE_COUNT,
  searchProfiles,
  sortProfiles,
} from "@/lib/profiles/profile-list";
import { useProfiles, type Profile } from "@/lib/profiles/queries";
import { useToday } from "@/lib/profiles/today";
import ProfileTile from "./ProfileTile";

const PAGE_SIZE = 20;

interface MemberPickerProps {
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export default function MemberPicker(props: MemberPickerProps): ReactElement {
  const profilesQuery = useProfiles();
  return (
    <>
      <SectionHeading
        title="Members"
        trailing={
          <Text variant="label" color="muted">
            {props.selectedIds.length} chosen
          </Text>
        }
      />
      <QueryBoundary query={profilesQuery} isInline>
        {(profiles) => (
          <MemberList
            {...props}
            performers={sortProfiles(
              profiles.filter(({ kind }) => kind === "performer"),
            )}
          />
        )}
      </QueryBoundary>
    </>
  );
}

function MemberList({
  performers,
  selectedIds,
  onChange,
}: MemberPickerProps & { performers: Profile[] }): ReactElement {
  const today = useToday();
  const [searchText, setSearchText] = useState("");
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // Existing members come first, and stay in position when they are deselected.
  const [initialIds] = useState(() => new Set(selectedIds));

  if (performers.length === 0) {
    return (
      <Notice message="A group is made of your performers. Save it now, add them, then choose them here." />
    );
  }

  const matches = searchProfiles(performers, searchText).sort(
    (first, second) =>
      Number(initialIds.has(second.id)) - Number(initialIds.has(first.id)),
  );
  const isFull = selectedIds.length >= MAX_GROUP_SIZE;

  return (
    <>
      {performers.length >= MIN_SEARCHABLE_PROFILE_COUNT && (
        <SearchField
          label="Search performers"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {isFull && (
        <Notice
          tone="warning"
          message={`A group can have up to ${MAX_GROUP_SIZE} members.`}
        />
      )}
      {matches.length === 0 ? (
        <Text color="muted" isCentered>
          No performers match.
        </Text>
      ) : (
        <CardList>
          {matches.slice(0, visibleCount).map((performer) => {
            const isSelected = selectedIds.includes(performer.id);
            return (
              <ChoiceRow
                key={performer.id}
                role="checkbox"
                title={performer.name}
                subtitle={describeProfile(performer, today)}
                leading={<ProfileTile profile={performer} />}
                isSelected={isSelected}
                isDisabled={isFull && !isSelected}
                onPress={() =>
                  onChange(
                    isSelected
                      ? selectedIds.filter((id) => id !== performer.id)
                      : [...selectedIds, performer.id],
                  )
                }
              />
            );
          })}
        </CardList>
      )}
      {matches.length > visibleCount && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
