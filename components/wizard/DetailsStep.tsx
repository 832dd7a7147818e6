import type { ReactElement } from "react";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import CardList from "@/components/ui/CardList";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import ScrollContent from "@/components/ui/ScrollContent";
import Text from "@/components/ui/Text";
import TextField from "@/components/ui/TextField";
import type { Schemas } from "@/lib/api/types";
import { MAX_FREE_TEXT_LENGTH, MAX_NAME_LENGTH } from "@/lib/limits";
import { useProfiles } from "@/lib/profiles/queries";
import { useShowToast } from "@/lib/toast";
import {
  changeEntries,
  countExtras,
  removeEntries,
  saveEntry,
  type DraftEntry,
} from "@/lib/wizard/draft";
import {
  formatRoster,
  hasFurtherSoloist,
  selectProfiles,
} from "@/lib/wizard/roster";
import type { Wizard } from "@/lib/wizard/wizard-state";
import RosterTile from "./RosterTile";

interface DetailsStepProps {
  wizard: Wizard;
  section: Schemas["Section"];
  entry: DraftEntry;
}

export default function DetailsStep({
  wizard,
  section,
  entry,
}: DetailsStepProps): ReactElement {
  const {
    progress,
    steps,
    updateDraft,
    showStep,
    showNextStep,
    startNewEntry,
  } = wizard;
  const showToast = useShowToast();
  const allProfiles = useProfiles().data ?? [];
  const profiles = selectProfiles(allProfiles, entry.profileIds);
  const extraCount = countExtras(entry);
  const changeLabel = (
    <Text variant="label" color="accent">
      Change
    </Text>
  );

  function changeEntry(changes: Partial<DraftEntry>): void {
    updateDraft((draft) => changeEntries(draft, [entry.id], changes));
  }

  function removeEntry(): void {
    showStep("summary", { entryId: null });
    updateDraft((draft) => removeEntries(draft, [entry.id]));
    showToast({
      message: "Entry removed",
      action: {
        label: "Undo",
        onPress: () => updateDraft((draft) => saveEntry(draft, entry)),
      },
    });
  }

  return (
    <>
      <ScrollContent>
        <CardList>
          <ListRow
            title={section.name}
            leading={<IconTile icon="list" />}
            trailing={changeLabel}
            onPress={() => showStep("section")}
          />
          <ListRow
            title={formatRoster(profiles)}
            leading={<RosterTile profiles={profiles} />}
            trailing={changeLabel}
            onPress={() => showStep("performers")}
          />
        </CardList>
        <Card isPadded>
          <TextField
            label="Performance title"
            hint="Shown in the schedule. You can add or change it later."
            value={entry.title ?? ""}
            onChangeText={(title) => changeEntry({ title })}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            enterKeyHint="done"
          />
          {section.questions.map(({ id, text, required }) => (
            <TextField
              key={id}
              label={required ? text : `${text} (optional)`}
              hint={
                required
                  ? "The host needs this. You can answer later in My Comps."
                  : undefined
              }
              value={entry.answers[id] ?? ""}
              onChangeText={(answer) =>
                changeEntry({ answers: { ...entry.answers, [id]: answer } })
              }
              maxLength={MAX_FREE_TEXT_LENGTH}
              multiline
            />
          ))}
        </Card>
        {progress.returnsToSummary && steps.includes("extras") && (
          <Card>
            <ListRow
              title="Extras"
              subtitle={extraCount > 0 ? `${extraCount} added` : "None added"}
              leading={<IconTile icon="bag" />}
              onPress={() => showStep("extras")}
            />
          </Card>
        )}
        {hasFurtherSoloist(section, allProfiles, wizard.draft) && (
          <Button
            label="Enter someone else in this section"
            icon="personAdd"
            variant="secondary"
            isCompact
            onPress={() => startNewEntry(section.id)}
          />
        )}
        {progress.returnsToSummary && (
          <Button
            label="Remove entry"
            icon="delete"
            variant="plainDanger"
            onPress={removeEntry}
          />
        )}
      </ScrollContent>
      <ActionBar>
        <Button label="Continue" onPress={showNextStep} />
      </ActionBar>
    </>
  );
}
