import type { ReactElement } from "react";
import AddExtrasSheet from "@/components/orders/AddExtrasSheet";
import FileSheet, { type FileSheetProps } from "@/components/uploads/FileSheet";
import WaiverSheet from "@/components/waivers/WaiverSheet";
import { useEntry } from "@/lib/entries/queries";
import type { SlotPurpose } from "@/lib/uploads/slots";
import EditEntrySheet from "./EditEntrySheet";
import WithdrawSheet from "./WithdrawSheet";

export type EntryTask =
  SlotPurpose | "title" | "questions" | "waiver" | "extras" | "withdrawal";

interface EntryTaskSheetProps extends Pick<FileSheetProps, "remainingTracks"> {
  entryId: string;
  task: EntryTask;
  onClose(): void;
}

/** The sheet that completes one task. Entry Detail and Needs Your Attention open the same ones. */
export default function EntryTaskSheet({
  entryId,
  task,
  remainingTracks,
  onClose,
}: EntryTaskSheetProps): ReactElement | null {
  const entry = useEntry(entryId).data;
  if (!entry) return null;
  switch (task) {
    case "music":
    case "sheet_music":
      return (
        <FileSheet
          entry={entry}
          purpose={task}
          remainingTracks={remainingTracks}
          onClose={onClose}
        />
      );
    case "title":
    case "questions":
      return <EditEntrySheet entry={entry} focus={task} onClose={onClose} />;
    case "waiver":
      return (
        entry.waiver && (
          <WaiverSheet entry={entry} waiver={entry.waiver} onClose={onClose} />
        )
      );
    case "extras":
      return <AddExtrasSheet entryId={entryId} onClose={onClose} />;
    case "withdrawal":
      return entry.isWithdrawable ? (
        <WithdrawSheet entry={entry} onClose={onClose} />
      ) : null;
  }
}
