import { useState, type ReactElement } from "react";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import CardList from "@/components/ui/CardList";
import IconButton from "@/components/ui/IconButton";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import ScrollContent from "@/components/ui/ScrollContent";
import TextField from "@/components/ui/TextField";
import type { Schemas } from "@/lib/api/types";
import { MAX_NAME_LENGTH } from "@/lib/limits";
import { describeCode } from "@/lib/orders/labels";
import { removeCode } from "@/lib/wizard/draft";
import { describeCodeError } from "@/lib/wizard/problems";
import { useAddCode } from "@/lib/wizard/queries";
import type { Wizard } from "@/lib/wizard/wizard-state";

const HINT_BY_WINDOW_STATE: Record<Schemas["EntryWindowState"], string> = {
  not_open:
    "An early entry code lets you enter before entries open. Discount codes go here too.",
  open: "If the host or your school gave you a discount code, add it here. Otherwise, just continue.",
  late: "Entries have closed, so you need a late entry code from the host.",
  closed: "Entries have closed.",
};

export default function CodeStep({ wizard }: { wizard: Wizard }): ReactElement {
  const { competition, draft, updateDraft, showNextStep } = wizard;
  const addCode = useAddCode(wizard);
  const [codeText, setCodeText] = useState("");
  const hasText = codeText.trim() !== "";

  function changeCodeText(text: string): void {
    setCodeText(text);
    if (addCode.isError) addCode.reset();
  }

  function submitCode(): void {
    if (hasText) addCode.mutate(codeText, { onSuccess: showNextStep });
    else showNextStep();
  }

  return (
    <>
      <ScrollContent>
        {draft.codes.length > 0 && (
          <CardList>
            {draft.codes.map((code) => (
              <ListRow
                key={code.id}
                title={code.code}
                subtitle={describeCode(code, competition.currency)}
                subtitleColor="success"
                leading={<IconTile icon="tag" tone="success" />}
                action={
                  <IconButton
                    icon="delete"
                    label={`Remove ${code.code}`}
                    color="muted"
                    isPlain
                    onPress={() =>
                      updateDraft((current) => removeCode(current, code.code))
                    }
                  />
                }
              />
            ))}
          </CardList>
        )}
        <Card isPadded>
          <TextField
            label="Code"
            hint={HINT_BY_WINDOW_STATE[competition.entryWindowState]}
            error={
              addCode.error &&
              describeCodeError(addCode.error, competition.timeZone)
            }
            value={codeText}
            onChangeText={changeCodeText}
            onSubmitEditing={submitCode}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="go"
          />
        </Card>
      </ScrollContent>
      <ActionBar>
        <Button
          label={hasText ? "Apply code" : "Continue"}
          isLoading={addCode.isPending}
          onPress={submitCode}
        />
      </ActionBar>
    </>
  );
}
