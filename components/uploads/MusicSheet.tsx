import type { ReactElement } from "react";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import ScrollContent from "@/components/ui/ScrollContent";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { formatEntrants } from "@/lib/entries/labels";
import type { Entry } from "@/lib/entries/queries";
import { joinParts } from "@/lib/text";
import FileCard from "./FileCard";

export default function MusicSheet({
  entry,
  onClose,
}: {
  entry: Entry;
  onClose(): void;
}): ReactElement {
  return (
    <Sheet
      title={`Music for ${entry.title ?? formatEntrants(entry)}`}
      overline={entry.competition.name}
      onClose={onClose}
    >
      <ScrollContent>
        <Text color="muted">
          {joinParts(entry.title && formatEntrants(entry), entry.section.name)}
        </Text>
        <FileCard entry={entry} purpose="music" />
      </ScrollContent>
      {entry.music && (
        <ActionBar>
          <Button label="Done" onPress={onClose} />
        </ActionBar>
      )}
    </Sheet>
  );
}
