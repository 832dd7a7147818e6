import type { ReactElement } from "react";
import CardList from "@/components/ui/CardList";
import type { IconName } from "@/components/ui/Icon";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import { useCompetition } from "@/lib/competitions/queries";
import type { Entry } from "@/lib/entries/queries";
import { hasRequiredAnswers } from "@/lib/entries/readiness";
import {
  hasUnsavedAnswers,
  hasUnsavedTitle,
  useUnsavedEdits,
} from "@/lib/entries/unsaved-edits";
import type { Tone } from "@/lib/theme";
import {
  describeUploadProgress,
  useUpload,
  type UploadTarget,
} from "@/lib/uploads/entry-upload";
import { FILE_SLOTS } from "@/lib/uploads/slots";
import { describeWaiver } from "@/lib/waivers/wording";
import type { EntryTask } from "./EntryTaskSheet";

const UNSAVED_STATUS = {
  message: "Changes not saved yet",
  tone: "warning",
} as const;

interface EntryDetailsCardProps {
  entry: Entry;
  /** False once the entry is withdrawn or its competition has ended. */
  isOpen: boolean;
  onOpenTask(task: EntryTask): void;
}

export default function EntryDetailsCard({
  entry,
  isOpen,
  onOpenTask,
}: EntryDetailsCardProps): ReactElement {
  const [edits] = useUnsavedEdits(entry.id);
  const { section, waiver, extras, isEditable } = entry;
  const offeredExtras = useCompetition(entry.competitionId).data?.extras ?? [];
  const canAddExtras =
    entry.canAddExtras &&
    offeredExtras.some(({ chargeMode }) => chargeMode === "optional");
  const titleStatus: RowStatus = {
    message: entry.title ?? "Not added",
    tone: "accent",
  };

  return (
    <CardList>
      {waiver && (isOpen || waiver.state === "signed") && (
        <DetailRow
          title="Waiver"
          icon="signature"
          status={describeWaiver(waiver, entry.competition.timeZone)}
          onPress={() => onOpenTask("waiver")}
        />
      )}
      {section.questions.length > 0 && (
        <DetailRow
          title="Host questions"
          icon="question"
          status={
            isOpen && hasUnsavedAnswers(entry, edits)
              ? UNSAVED_STATUS
              : describeAnswers(entry, isOpen)
          }
          onPress={() => onOpenTask("questions")}
        />
      )}
      <DetailRow
        title="Performance title"
        icon="edit"
        status={
          isEditable && hasUnsavedTitle(entry, edits)
            ? UNSAVED_STATUS
            : titleStatus
        }
        onPress={isEditable ? () => onOpenTask("title") : undefined}
      />
      {isOpen && !section.requiresMusic && !entry.music && (
        <OptionalFileRow
          entryId={entry.id}
          purpose="music"
          onPress={() => onOpenTask("music")}
        />
      )}
      {isOpen && section.acceptsSheetMusic && !entry.sheetMusic && (
        <OptionalFileRow
          entryId={entry.id}
          purpose="sheet_music"
          onPress={() => onOpenTask("sheet_music")}
        />
      )}
      {(extras.length > 0 || canAddExtras) && (
        <DetailRow
          title="Extras"
          icon="bag"
          status={{ message: describeExtras(entry), tone: "accent" }}
          onPress={canAddExtras ? () => onOpenTask("extras") : undefined}
        />
      )}
    </CardList>
  );
}

interface RowStatus {
  message: string;
  tone: Tone;
}

interface DetailRowProps {
  title: string;
  icon: IconName;
  status: RowStatus;
  onPress?(): void;
}

function DetailRow({
  title,
  icon,
  status: { message, tone },
  onPress,
}: DetailRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={message}
      subtitleColor={tone === "warning" || tone === "danger" ? tone : "muted"}
      leading={
        <IconTile icon={tone === "success" ? "check" : icon} tone={tone} />
      }
      onPress={onPress}
    />
  );
}

function OptionalFileRow({
  onPress,
  ...target
}: UploadTarget & { onPress(): void }): ReactElement {
  const { heading, icon } = FILE_SLOTS[target.purpose];
  const upload = useUpload(target);
  const message = upload ? describeUploadProgress(upload) : "Optional";
  return (
    <DetailRow
      title={heading}
      icon={icon}
      status={{ message, tone: upload?.error ? "danger" : "accent" }}
      onPress={onPress}
    />
  );
}

function describeAnswers(entry: Entry, isOpen: boolean): RowStatus {
  const { questions } = entry.section;
  const answeredCount = questions.filter(({ id }) => entry.answers[id]).length;
  const message = `${answeredCount} of ${questions.length} answered`;
  if (!hasRequiredAnswers(entry))
    return { message, tone: isOpen ? "warning" : "accent" };
  return { message, tone: answeredCount > 0 ? "success" : "accent" };
}

function describeExtras({ extras }: Entry): string {
  if (extras.length === 0) return "None added";
  return extras
    .map(
      ({ name, qty, isPaid }) => `${name} × ${qty}${isPaid ? "" : " (unpaid)"}`,
    )
    .join("\n");
}
