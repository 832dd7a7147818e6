import type { ReactElement } from "react";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import ScrollContent from "@/components/ui/ScrollContent";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { formatEntrants } from "@/lib/entries/labels";
import type { Entry } from "@/lib/entries/queries";
import { joinParts } from "@/lib/text";
import { useUpload } from "@/lib/uploads/entry-upload";
import { FILE_SLOTS, type SlotPurpose } from "@/lib/uploads/slots";
import FileCard from "./FileCard";

interface FileSheetProps {
  entry: Entry;
  purpose: SlotPurpose;
  onClose(): void;
}

export default function FileSheet({
  entry,
  purpose,
  onClose,
}: FileSheetProps): ReactElement {
  const { heading, fileField } = FILE_SLOTS[purpose];
  const upload = useUpload({ entryId: entry.id, purpose });
  const isUploading = upload?.error === null;

  return (
    <Sheet
      title={`${heading} for ${entry.title ?? formatEntrants(entry)}`}
      overline={entry.competition.name}
      onClose={onClose}
    >
      <ScrollContent>
        <Text color="muted">
          {joinParts(entry.title && formatEntrants(entry), entry.section.name)}
        </Text>
        <FileCard entry={entry} purpose={purpose} />
      </ScrollContent>
      {(isUploading || entry[fileField]) && (
        <ActionBar>
          <Button
            label={isUploading ? "Carry on while it uploads" : "Done"}
            onPress={onClose}
          />
        </ActionBar>
      )}
    </Sheet>
  );
}
