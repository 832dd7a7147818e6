import type { ReactElement } from "react";
import CardList from "@/components/ui/CardList";
import HeartButton from "@/components/ui/HeartButton";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import ScrollContent from "@/components/ui/ScrollContent";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { useSetFavourite } from "@/lib/favourites/queries";
import { getCompetitorFavourite } from "@/lib/schedule/followed-items";
import type { ScheduleItem } from "@/lib/schedule/items";
import { getInitials } from "@/lib/text";

interface CompetitorsSheetProps {
  item: ScheduleItem;
  followedIds: Set<string>;
  onClose(): void;
}

/** Asks which performers of a duo or trio a heart is for. */
export default function CompetitorsSheet({
  item,
  followedIds,
  onClose,
}: CompetitorsSheetProps): ReactElement {
  const setFavourite = useSetFavourite();
  return (
    <Sheet title="Who do you want to follow?" onClose={onClose}>
      <ScrollContent>
        <CardList>
          {item.competitors.map(({ id, name }) => (
            <ListRow
              key={id}
              title={name}
              leading={<IconTile initials={getInitials(name)} />}
              action={
                <HeartButton
                  subject={name}
                  isPlain
                  isSelected={followedIds.has(id)}
                  onPress={() =>
                    setFavourite(
                      getCompetitorFavourite(item, id),
                      !followedIds.has(id),
                    )
                  }
                />
              }
            />
          ))}
        </CardList>
        <Text variant="caption" color="muted">
          You’ll see all their performances in this competition under My
          Schedule Only.
        </Text>
      </ScrollContent>
    </Sheet>
  );
}
