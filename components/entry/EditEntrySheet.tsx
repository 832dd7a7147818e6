import type { ReactElement } from "react";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import ErrorNotice from "@/components/ui/ErrorNotice";
import Notice from "@/components/ui/Notice";
import ScrollContent from "@/components/ui/ScrollContent";
import Sheet from "@/components/ui/Sheet";
import TextField from "@/components/ui/TextField";
import { useIsOnline } from "@/lib/api/connectivity";
import { useNow } from "@/lib/clock";
import { formatEntrants } from "@/lib/entries/labels";
import { useEditEntry, type Entry } from "@/lib/entries/queries";
import { canPrepare } from "@/lib/entries/readiness";
import {
  hasUnsavedAnswers,
  hasUnsavedTitle,
  useUnsavedEdits,
} from "@/lib/entries/unsaved-edits";
import { MAX_NAME_LENGTH } from "@/lib/limits";
import { joinParts } from "@/lib/text";
import { useShowToast } from "@/lib/toast";
import AnswerField from "./AnswerField";

interface EditEntrySheetProps {
  entry: Entry;
  /** The field that takes the keyboard: the title, or the first unanswered question. */
  focus: "title" | "questions";
  onClose(): void;
}

function getSheetTitle({ isEditable, section }: Entry): string {
  if (section.questions.length === 0) return "Performance title";
  return isEditable ? "Title and host questions" : "Host questions";
}

export default function EditEntrySheet(
  props: EditEntrySheetProps,
): ReactElement {
  const { entry, onClose } = props;
  return (
    <Sheet
      title={getSheetTitle(entry)}
      overline={joinParts(formatEntrants(entry), entry.section.name)}
      onClose={onClose}
    >
      <EntryForm {...props} />
    </Sheet>
  );
}

function EntryForm({
  entry,
  focus,
  onClose,
}: EditEntrySheetProps): ReactElement {
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const canAddAnswers = canPrepare(entry, useNow());
  const [edits, setEdits] = useUnsavedEdits(entry.id);
  const edit = useEditEntry(entry.id);
  const hasChanges =
    hasUnsavedTitle(entry, edits) || hasUnsavedAnswers(entry, edits);
  const unansweredQuestions = entry.section.questions.filter(
    ({ id }) => !entry.answers[id],
  );
  const focusedQuestion =
    unansweredQuestions.find(({ required }) => required) ??
    unansweredQuestions[0];

  function saveEdits(): void {
    if (!hasChanges) return onClose();
    edit.mutate(edits, {
      onSuccess() {
        setEdits(undefined);
        showToast({ message: "Saved" });
        onClose();
      },
    });
  }

  return (
    <>
      <ScrollContent>
        {!entry.isEditable && canAddAnswers && (
          <Notice
            icon="lock"
            message="The competition has started. Ask the host to change the title or an answer you’ve given."
          />
        )}
        {entry.isEditable && (
          <TextField
            label="Performance title"
            value={edits.title ?? entry.title ?? ""}
            onChangeText={(title) => setEdits({ ...edits, title })}
            hint="Shown in the schedule and the results."
            autoFocus={focus === "title"}
            autoCapitalize="words"
            maxLength={MAX_NAME_LENGTH}
            enterKeyHint="done"
          />
        )}
        {entry.section.questions.map((question) => (
          <AnswerField
            key={question.id}
            entry={entry}
            question={question}
            value={
              edits.answers?.[question.id] ?? entry.answers[question.id] ?? ""
            }
            onChange={(answer) =>
              setEdits({
                ...edits,
                answers: { ...edits.answers, [question.id]: answer },
              })
            }
            isReadOnly={
              !canAddAnswers ||
              (!entry.isEditable && Boolean(entry.answers[question.id]))
            }
            isFocused={
              canAddAnswers &&
              focus === "questions" &&
              question === focusedQuestion
            }
          />
        ))}
        <ErrorNotice error={edit.error} />
        {hasChanges && (
          <Button
            label="Discard changes"
            variant="plainDanger"
            isCompact
            onPress={() => setEdits(undefined)}
          />
        )}
      </ScrollContent>
      {canAddAnswers && (
        <ActionBar>
          <Button
            label="Save"
            isLoading={edit.isPending}
            disabledReason={
              isOnline
                ? null
                : "You’re offline. What you type stays here until you can save."
            }
            onPress={saveEdits}
          />
        </ActionBar>
      )}
    </>
  );
}
