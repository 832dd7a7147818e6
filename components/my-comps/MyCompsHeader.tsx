import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import BrowseButton from "@/components/browse/BrowseButton";
import Card from "@/components/ui/Card";
import EmptyState from "@/components/ui/EmptyState";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import ListSkeleton from "@/components/ui/ListSkeleton";
import QueryBoundary from "@/components/ui/QueryBoundary";
import SectionHeading from "@/components/ui/SectionHeading";
import DraftList from "@/components/wizard/DraftList";
import { useAttentionItems } from "@/lib/attention/queries";
import type { Entry } from "@/lib/entries/queries";
import { findNextCompetition } from "@/lib/my-comps/season";
import { spacing } from "@/lib/theme";
import CountdownCard from "./CountdownCard";

/** Everything above the attention rows, which the list virtualises. */
export default function MyCompsHeader({
  entries,
  now,
}: {
  entries: Entry[];
  now: number;
}): ReactElement {
  const attentionQuery = useAttentionItems();
  const nextCompetition = findNextCompetition(entries, now);
  const hasItems = Boolean(attentionQuery.data?.length);

  return (
    <View style={[styles.header, hasItems && styles.beforeRows]}>
      {nextCompetition && <CountdownCard group={nextCompetition} now={now} />}
      <DraftList />
      {!nextCompetition && !hasItems && (
        <EmptyState
          icon="trophy"
          title={
            entries.length > 0 ? "Nothing coming up" : "Your season starts here"
          }
          message="Enter a competition, and we’ll count down to it and show what’s left to do."
        >
          <BrowseButton />
        </EmptyState>
      )}
      {(nextCompetition || hasItems) && (
        <>
          <SectionHeading title="Needs Your Attention" />
          <QueryBoundary
            query={attentionQuery}
            isInline
            skeleton={<ListSkeleton rowCount={2} />}
          >
            {(items) =>
              items.length === 0 && (
                <Card>
                  <ListRow
                    title="You’re all set"
                    subtitle="Nothing left to upload, sign, answer or pay."
                    leading={<IconTile icon="check" tone="success" />}
                  />
                </Card>
              )
            }
          </QueryBoundary>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  beforeRows: { paddingBottom: spacing.md },
});
