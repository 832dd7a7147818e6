import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useQueryClient } from "@tanstack/react-query";
import { router, useScrollToTop } from "expo-router";
import { useMemo, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import SeasonResults from "@/components/results/SeasonResults";
import Button from "@/components/ui/Button";
import CardSegment from "@/components/ui/CardSegment";
import SectionHeading from "@/components/ui/SectionHeading";
import { useAttentionItems, type AttentionItem } from "@/lib/attention/queries";
import { hasSharedFirstName } from "@/lib/attention/wording";
import type { Entry } from "@/lib/entries/queries";
import {
  buildAttentionRows,
  buildSeasonRows,
  type MyCompsRow,
} from "@/lib/my-comps/rows";
import { useProfiles } from "@/lib/profiles/queries";
import { usePullToRefresh } from "@/lib/pull-to-refresh";
import { spacing } from "@/lib/theme";
import AttentionRow from "./AttentionRow";
import AttentionSheet, { type SheetItem } from "./AttentionSheet";
import MyCompsHeader from "./MyCompsHeader";
import ProfileSelector from "./ProfileSelector";
import { SeasonCompetitionRow, EmptyProfileRow } from "./SeasonRows";

export default function MyCompsList({
  entries,
  now,
}: {
  entries: Entry[];
  now: number;
}): ReactElement {
  const queryClient = useQueryClient();
  const attentionItems = useAttentionItems().data;
  const profiles = useProfiles().data;
  const [isExpanded, setIsExpanded] = useState(false);
  const [chosenProfileId, setChosenProfileId] = useState<string | null>(null);
  const [sheetItem, setSheetItem] = useState<SheetItem | null>(null);
  const listRef = useRef<FlashListRef<MyCompsRow>>(null);
  useScrollToTop(listRef);
  const pullToRefresh = usePullToRefresh(() =>
    queryClient.refetchQueries({ queryKey: ["user"], type: "active" }),
  );
  // The chosen profile can be deleted in Account.
  const profileId =
    profiles?.find(({ id }) => id === chosenProfileId)?.id ?? null;
  const usesFullNames = hasSharedFirstName(profiles ?? []);
  const rows = useMemo(
    () => [
      ...buildAttentionRows(attentionItems ?? [], isExpanded),
      ...buildSeasonRows(entries, profiles ?? [], profileId, now),
    ],
    [attentionItems, isExpanded, entries, profiles, profileId, now],
  );

  function openItem(item: AttentionItem): void {
    if (item.kind === "invite") return router.push(`/entries/${item.entryId}`);
    if (item.kind === "payment" && item.invoiceNumber)
      return router.push(`/orders/${item.orderId}`);
    setSheetItem(item);
  }

  function renderRow({ item: row }: { item: MyCompsRow }): ReactElement {
    if (row.type === "seasonHeading") {
      return (
        <View style={styles.heading}>
          <SectionHeading title={row.year ? `${row.year} season` : "Season"} />
          {!row.year && (
            <ProfileSelector
              profiles={profiles ?? []}
              profileId={profileId}
              onChange={setChosenProfileId}
            />
          )}
        </View>
      );
    }
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        {row.type === "attention" && (
          <AttentionRow
            item={row.item}
            usesFullNames={usesFullNames}
            now={now}
            onPress={() => openItem(row.item)}
          />
        )}
        {row.type === "attentionToggle" && (
          <Button
            label={
              isExpanded ? "Show fewer" : `Show all ${attentionItems?.length}`
            }
            icon={isExpanded ? "chevronUp" : "chevronDown"}
            variant="plain"
            isCompact
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {row.type === "competition" && (
          <SeasonCompetitionRow
            group={row.group}
            profileId={profileId}
            now={now}
          />
        )}
        {row.type === "emptyProfile" && (
          <EmptyProfileRow profile={row.profile} />
        )}
      </CardSegment>
    );
  }

  return (
    <>
      <FlashList
        {...pullToRefresh}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<MyCompsHeader entries={entries} now={now} />}
        ListFooterComponent={<SeasonResults profileId={profileId} />}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={styles.content}
      />
      {sheetItem && (
        <AttentionSheet
          initialItem={sheetItem}
          onClose={() => setSheetItem(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  heading: { gap: spacing.md, paddingVertical: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
