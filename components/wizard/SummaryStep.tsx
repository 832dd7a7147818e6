import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import HoldCountdown from "@/components/orders/HoldCountdown";
import PriceCard from "@/components/orders/PriceCard";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import CardList from "@/components/ui/CardList";
import EmptyState from "@/components/ui/EmptyState";
import ListSkeleton from "@/components/ui/ListSkeleton";
import Notice from "@/components/ui/Notice";
import ScrollContent from "@/components/ui/ScrollContent";
import Text from "@/components/ui/Text";
import { useIsLargeText } from "@/lib/accessibility";
import { formatMoney } from "@/lib/money";
import { useProfiles } from "@/lib/profiles/queries";
import { formatCount } from "@/lib/text";
import { spacing } from "@/lib/theme";
import { useCheckout } from "@/lib/wizard/checkout";
import { describeOrderFailure } from "@/lib/wizard/problems";
import { selectProfiles } from "@/lib/wizard/roster";
import type { Wizard } from "@/lib/wizard/wizard-state";
import CodesCard from "./CodesCard";
import DraftEntryRow from "./DraftEntryRow";

export default function SummaryStep({
  wizard,
}: {
  wizard: Wizard;
}): ReactElement {
  const { competition, draft, order, showStep, startNewEntry, editEntry } =
    wizard;
  const { price, isPricing, problem, isLocked, action } = useCheckout(wizard);
  const isLargeText = useIsLargeText();
  const profiles = useProfiles().data ?? [];
  const holdExpiresAt =
    order?.id === draft.replacesOrderId ? order.holdExpiresAt : null;
  const errorMessage =
    problem?.message ?? (order && describeOrderFailure(order));
  const carriedEntryCount =
    price === order
      ? 0
      : (price?.lines.filter(
          ({ kind, entryIndex }) => kind === "entry" && entryIndex === null,
        ).length ?? 0);

  if (draft.entries.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="list"
          title="No entries yet"
          message="Choose a section to start one."
        >
          {problem && <Notice tone="danger" message={problem.message} />}
          <Button label="Add an entry" onPress={() => startNewEntry()} />
          {draft.replacesOrderId && (
            <Button {...action} variant="plainDanger" />
          )}
        </EmptyState>
      </ScrollContent>
    );
  }

  // With large text this would leave no room to scroll, so it moves out of the ActionBar.
  const overview = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <View style={styles.overview}>
        <View accessible>
          <Text variant="caption" color="muted">
            {formatCount(draft.entries.length, "entry", "entries")}
          </Text>
          {price && (
            <Text variant="subheading" isTabular>
              {formatMoney(price.totalMinor, price.currency)}
            </Text>
          )}
        </View>
        <Button
          label="Add another entry"
          icon="addCircle"
          variant="secondary"
          isCompact
          isDisabled={isLocked}
          onPress={() => startNewEntry()}
        />
      </View>
    </>
  );

  return (
    <>
      <ScrollContent>
        {isLargeText && overview}
        {holdExpiresAt && <HoldCountdown expiresAt={holdExpiresAt} />}
        <CardList>
          {draft.entries.map((entry) => (
            <DraftEntryRow
              key={entry.id}
              entry={entry}
              competition={competition}
              profiles={selectProfiles(profiles, entry.profileIds)}
              hasProblem={problem?.entryIds.includes(entry.id) ?? false}
              onPress={isLocked ? undefined : () => editEntry(entry, "details")}
            />
          ))}
        </CardList>
        {carriedEntryCount > 0 && (
          <Notice
            message={`The total includes ${formatCount(carriedEntryCount, "entry", "entries")} that you already have on hold.`}
          />
        )}
        {isPricing && <ListSkeleton rowCount={2} />}
        {price && <PriceCard price={price} />}
        <CodesCard
          competition={competition}
          codes={draft.codes}
          onPress={isLocked ? undefined : () => showStep("code")}
        />
      </ScrollContent>
      <ActionBar>
        {!isLargeText && overview}
        <Button {...action} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  overview: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
