import type { ReactElement } from "react";
import ExtrasPicker from "@/components/orders/ExtrasPicker";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import ScrollContent from "@/components/ui/ScrollContent";
import Text from "@/components/ui/Text";
import { changeEntries, type DraftEntry } from "@/lib/wizard/draft";
import type { Wizard } from "@/lib/wizard/wizard-state";

export default function ExtrasStep({
  wizard,
  entry,
}: {
  wizard: Wizard;
  entry: DraftEntry;
}): ReactElement {
  const { competition, updateDraft, showNextStep } = wizard;
  return (
    <>
      <ScrollContent>
        <Text color="muted">
          {entry.joinsWaitlist
            ? "You pay for these only if you accept a place."
            : "These are optional, and you can add them to this entry later."}
        </Text>
        <ExtrasPicker
          competition={competition}
          selections={entry.extras}
          onChange={(extras) =>
            updateDraft((draft) => changeEntries(draft, [entry.id], { extras }))
          }
        />
      </ScrollContent>
      <ActionBar>
        <Button label="Continue" onPress={showNextStep} />
      </ActionBar>
    </>
  );
}
