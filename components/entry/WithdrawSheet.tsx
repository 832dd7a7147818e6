import type { ReactElement } from "react";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import ErrorNotice from "@/components/ui/ErrorNotice";
import QueryBoundary from "@/components/ui/QueryBoundary";
import ScrollContent from "@/components/ui/ScrollContent";
import Sheet from "@/components/ui/Sheet";
import Skeleton from "@/components/ui/Skeleton";
import Text from "@/components/ui/Text";
import { formatEntrants } from "@/lib/entries/labels";
import type { Entry } from "@/lib/entries/queries";
import {
  describeWithdrawal,
  getWithdrawalLabel,
  useWithdrawalPreview,
  useWithdrawEntry,
} from "@/lib/entries/withdrawal";
import { joinParts } from "@/lib/text";

/** Confirming is possible only once the consequence is on screen. */
export default function WithdrawSheet({
  entry,
  onClose,
}: {
  entry: Entry;
  onClose(): void;
}): ReactElement {
  const withdrawal = useWithdrawEntry(entry.id);
  // A withdrawal invalidates the preview, which the server refuses for a withdrawn entry.
  const preview = useWithdrawalPreview(
    entry.id,
    withdrawal.isIdle || withdrawal.isError,
  );
  const label = getWithdrawalLabel(entry);

  return (
    <Sheet
      title={`${label}?`}
      overline={joinParts(formatEntrants(entry), entry.section.name)}
      onClose={onClose}
    >
      <ScrollContent>
        <QueryBoundary
          query={preview}
          isInline
          skeleton={<Skeleton height={66} />}
        >
          {(data) => <Text>{describeWithdrawal(data)}</Text>}
        </QueryBoundary>
        <ErrorNotice error={withdrawal.error} />
      </ScrollContent>
      <ActionBar>
        <Button
          label={`Yes, ${label.toLowerCase()}`}
          variant="danger"
          isDisabled={!preview.data}
          isLoading={withdrawal.isPending}
          onPress={() => withdrawal.mutate(undefined, { onSuccess: onClose })}
        />
        <Button label="Keep it" variant="secondary" onPress={onClose} />
      </ActionBar>
    </Sheet>
  );
}
