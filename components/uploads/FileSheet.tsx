import type { ReactElement } from "react";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import ScrollContent from "@/components/ui/ScrollContent";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { formatEntrants, getEntryHeading } from "@/lib/entries/labels";
import type { Entry } from "@/lib/entries/queries";
import { joinParts } from "@/lib/text";
import { useFileSlot } from "@/lib/uploads/queries";
import { FILE_SLOTS, type SlotPurpose } from "@/lib/uploads/slots";
import FileCard from "./FileCard";

export interface FileSheetProps {
  entry: Entry;
  purpose: SlotPurpose;
  /** The other entries that still need music, where the sheet can move on to them. */
  remainingTracks?: { count: number; onNext(): void };
  onClose(): void;
}

export default function FileSheet({
  entry,
  purpose,
  remainingTracks,
  onClose,
}: FileSheetProps): ReactElement {
  const { heading } = FILE_SLOTS[purpose];
  const { file, upload } = useFileSlot({ entryId: entry.id, purpose });
  const isUploading = upload?.error === null;

  return (
    <Sheet
      title={`${heading} for ${getEntryHeading(entry)}`}
      overline={entry.competition.name}
      onClose={onClose}
    >
      <ScrollContent>
        <Text color="muted">
          {joinParts(formatEntrants(entry), entry.title && entry.section.name)}
        </Text>
        <FileCard entry={entry} purpose={purpose} />
      </ScrollContent>
      {(isUploading || file) && (
        <ActionBar>
          {remainingTracks && (
            <Button
              label={`Next track (${remainingTracks.count} to go)`}
              onPress={remainingTracks.onNext}
            />
          )}
          <Button
            label={isUploading ? "Carry on while it uploads" : "Done"}
            variant={remainingTracks ? "secondary" : "primary"}
            onPress={onClose}
          />
        </ActionBar>
      )}
    </Sheet>
  );
}
