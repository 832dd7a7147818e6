import { useSetAtom } from "jotai";
import { useState, type ReactElement } from "react";
import CardList from "@/components/ui/CardList";
import IconButton from "@/components/ui/IconButton";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import SectionHeading from "@/components/ui/SectionHeading";
import { useNow } from "@/lib/clock";
import { describeEntryWindow } from "@/lib/competitions/entry-window";
import { useCompetition } from "@/lib/competitions/queries";
import { formatCount, joinParts } from "@/lib/text";
import { useShowToast } from "@/lib/toast";
import { countUnorderedEntries, type Draft } from "@/lib/wizard/draft";
import { saveDraftAtom, useDrafts } from "@/lib/wizard/draft-store";
import EntryWizard from "./EntryWizard";

export default function DraftList(): ReactElement {
  const drafts = Object.entries(useDrafts());
  const [openCompetitionId, setOpenCompetitionId] = useState<string | null>(
    null,
  );
  return (
    <>
      {drafts.length > 0 && (
        <>
          <SectionHeading title="Not entered yet" />
          <CardList>
            {drafts.map(([competitionId, draft]) => (
              <DraftRow
                key={competitionId}
                competitionId={competitionId}
                draft={draft}
                onPress={() => setOpenCompetitionId(competitionId)}
              />
            ))}
          </CardList>
        </>
      )}
      {openCompetitionId && (
        <EntryWizard
          competitionId={openCompetitionId}
          onClose={() => setOpenCompetitionId(null)}
        />
      )}
    </>
  );
}

interface DraftRowProps {
  competitionId: string;
  draft: Draft;
  onPress(): void;
}

function DraftRow({
  competitionId,
  draft,
  onPress,
}: DraftRowProps): ReactElement {
  const competition = useCompetition(competitionId).data;
  const now = useNow();
  const saveDraft = useSetAtom(saveDraftAtom);
  const showToast = useShowToast();
  const name = competition?.name ?? "Saved draft";
  const newEntryCount = countUnorderedEntries(draft);

  function discardDraft(): void {
    saveDraft(competitionId, null);
    showToast({
      message: "Draft discarded",
      action: { label: "Undo", onPress: () => saveDraft(competitionId, draft) },
    });
  }

  return (
    <ListRow
      title={name}
      subtitle={joinParts(
        newEntryCount > 0
          ? formatCount(newEntryCount, "draft entry", "draft entries")
          : "Changes to your held order",
        competition && describeEntryWindow(competition, now).title,
      )}
      leading={<IconTile icon="edit" />}
      onPress={onPress}
      action={
        <IconButton
          icon="delete"
          label={`Discard draft for ${name}`}
          color="muted"
          isPlain
          onPress={discardDraft}
        />
      }
    />
  );
}
