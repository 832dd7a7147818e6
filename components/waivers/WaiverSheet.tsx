import { useState, type ReactElement } from "react";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Notice from "@/components/ui/Notice";
import ScrollContent from "@/components/ui/ScrollContent";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { useIsOnline } from "@/lib/api/connectivity";
import { useNow } from "@/lib/clock";
import { formatEntrants } from "@/lib/entries/labels";
import type { Entry } from "@/lib/entries/queries";
import { canPrepare } from "@/lib/entries/readiness";
import { formatList } from "@/lib/text";
import { describeWaiver, type Waiver } from "@/lib/waivers/wording";
import GuardianForm from "./GuardianForm";
import SignatureForm from "./SignatureForm";
import SignatureImage from "./SignatureImage";

type Step =
  { name: "read" } | { name: "sign"; readText: string } | { name: "send" };

const READ_STEP: Step = { name: "read" };

interface WaiverSheetProps {
  entry: Entry;
  waiver: Waiver;
  onClose(): void;
}

export default function WaiverSheet({
  entry,
  waiver,
  onClose,
}: WaiverSheetProps): ReactElement {
  const [chosenStep, setChosenStep] = useState<Step>(READ_STEP);
  // A signature from elsewhere, or new wording from the host, returns the reader to the text.
  const hasTextChanged =
    chosenStep.name === "sign" && chosenStep.readText !== waiver.text;
  const step =
    waiver.state === "signed" || hasTextChanged ? READ_STEP : chosenStep;
  const titleByStep = {
    read: `Waiver for ${formatEntrants(entry)}`,
    sign: "Sign the waiver",
    send: "Send to a guardian",
  };

  return (
    <Sheet
      title={titleByStep[step.name]}
      overline={entry.competition.name}
      onBack={step.name === "read" ? undefined : () => setChosenStep(READ_STEP)}
      onClose={onClose}
    >
      {step.name === "read" && (
        <WaiverText
          entry={entry}
          waiver={waiver}
          hasTextChanged={hasTextChanged}
          onStep={setChosenStep}
        />
      )}
      {step.name === "sign" && (
        <SignatureForm entry={entry} text={step.readText} onSigned={onClose} />
      )}
      {step.name === "send" && (
        <GuardianForm
          entry={entry}
          previousEmail={waiver.signerEmail}
          onSent={onClose}
        />
      )}
    </Sheet>
  );
}

interface WaiverTextProps extends Pick<WaiverSheetProps, "entry" | "waiver"> {
  hasTextChanged: boolean;
  onStep(step: Step): void;
}

function WaiverText({
  entry,
  waiver,
  hasTextChanged,
  onStep,
}: WaiverTextProps): ReactElement {
  const isOnline = useIsOnline();
  const canSign = canPrepare(entry, useNow()) && waiver.state !== "signed";
  const performerNames = formatList(entry.performers.map(({ name }) => name));

  return (
    <>
      <ScrollContent>
        {waiver.state !== "pending" && (
          <Notice
            {...describeWaiver(waiver, entry.competition.timeZone)}
            icon={waiver.state === "signed" ? "checkCircle" : "mail"}
          />
        )}
        {hasTextChanged && (
          <Notice
            tone="warning"
            message="The host has just changed the wording. Please read it again."
          />
        )}
        <Card isPadded>
          <Text selectable>{waiver.text}</Text>
          {waiver.signatureImageId && (
            <SignatureImage fileId={waiver.signatureImageId} />
          )}
        </Card>
        <Text variant="caption" color="muted">
          One signature covers every entry for {performerNames} in this
          competition.
        </Text>
      </ScrollContent>
      {canSign && (
        <ActionBar>
          <Button
            label="Sign now"
            icon="signature"
            isDisabled={!isOnline}
            onPress={() => onStep({ name: "sign", readText: waiver.text })}
          />
          <Button
            label={
              waiver.state === "sent"
                ? "Resend or change address"
                : "Send to a guardian"
            }
            icon="mail"
            variant="secondary"
            disabledReason={
              isOnline ? null : "You’re offline. Connect to sign or send."
            }
            onPress={() => onStep({ name: "send" })}
          />
        </ActionBar>
      )}
    </>
  );
}
