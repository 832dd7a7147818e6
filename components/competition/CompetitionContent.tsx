import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import CardSegment from "@/components/ui/CardSegment";
import OfflineBanner from "@/components/ui/OfflineBanner";
import QueryBoundary from "@/components/ui/QueryBoundary";
import SegmentedControl from "@/components/ui/SegmentedControl";
import EntryWizard from "@/components/wizard/EntryWizard";
import { useIsOnline } from "@/lib/api/connectivity";
import type { Schemas } from "@/lib/api/types";
import type {
  Competition,
  CompetitionSummary,
} from "@/lib/competitions/queries";
import { useSectionSearch } from "@/lib/competitions/section-search";
import { useIsSheetOpen } from "@/lib/open-sheets";
import { usePullToRefresh } from "@/lib/pull-to-refresh";
import { useRequireSession } from "@/lib/session/hooks";
import { createThemedStyles, spacing } from "@/lib/theme";
import CompetitionActions from "./CompetitionActions";
import CompetitionLinks from "./CompetitionLinks";
import ExtrasTab from "./ExtrasTab";
import Hero, { HERO_HEIGHT } from "./Hero";
import HostDetails from "./HostDetails";
import KeyFacts from "./KeyFacts";
import SectionFilters from "./SectionFilters";
import SectionRow from "./SectionRow";
import TopBar, { TOP_BAR_HEIGHT, TopBarSpace } from "./TopBar";

type Tab = "about" | "sections" | "extras";

interface CompetitionContentProps {
  /** From the list until `query` has the full record, so the screen opens at once and offline. */
  summary: CompetitionSummary;
  query: UseQueryResult<Competition>;
}

export default function CompetitionContent({
  summary,
  query,
}: CompetitionContentProps): ReactElement {
  const styles = useStyles();
  const competition = query.data;
  const [tab, setTab] = useState<Tab>("about");
  const [isPosterHidden, setIsPosterHidden] = useState(false);
  const [wizardTarget, setWizardTarget] = useState<{
    sectionId?: string;
  } | null>(null);
  const search = useSectionSearch(competition?.sections);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const requireSession = useRequireSession();
  const canEnter = useIsOnline() && summary.entryWindowState !== "closed";
  const listRef = useRef<FlashListRef<Schemas["Section"]>>(null);

  // With the poster in place, the keyboard would cover every search result.
  const keyboardHeight = useKeyboardState((state) =>
    state.isVisible ? state.height : 0,
  );
  const isSheetOpen = useIsSheetOpen();
  const isVisible = useIsFocused() && !isSheetOpen;
  const isSearching = tab === "sections" && keyboardHeight > 0 && isVisible;
  useEffect(() => {
    if (isSearching) listRef.current?.scrollToTop();
  }, [isSearching]);

  const tabsOffset = useRef(0);
  const insets = useSafeAreaInsets();

  async function selectTab(selectedTab: Tab): Promise<void> {
    setTab(selectedTab);
    if (selectedTab !== "sections") return;
    // On a short screen the poster and the title leave no room for the sections.
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
    listRef.current?.scrollToOffset({
      offset: tabsOffset.current - insets.top - TOP_BAR_HEIGHT,
      animated: !isMotionReduced,
    });
  }

  function openWizard(sectionId?: string): void {
    requireSession(() => setWizardTarget({ sectionId }));
  }

  const header = (
    <View>
      {isSearching ? (
        <TopBarSpace />
      ) : (
        <Hero
          competition={summary}
          hostName={competition?.hostName}
          banner={<OfflineBanner query={query} />}
        />
      )}
      <View
        onLayout={({ nativeEvent }) =>
          (tabsOffset.current = nativeEvent.layout.y)
        }
        style={styles.tabContent}
      >
        <SegmentedControl<Tab>
          label="Competition details"
          value={tab}
          onChange={selectTab}
          options={[
            { value: "about", label: "About" },
            {
              value: "sections",
              label: competition
                ? `Sections ${competition.sections.length}`
                : "Sections",
            },
            { value: "extras", label: "Extras" },
          ]}
        />
        {tab === "about" && competition && (
          <CompetitionLinks competition={competition} />
        )}
        {tab === "about" && <KeyFacts competition={summary} />}
        <QueryBoundary query={query} isInline>
          {(loaded) => (
            <>
              {tab === "about" && <HostDetails competition={loaded} />}
              {tab === "sections" && <SectionFilters search={search} />}
              {tab === "extras" && <ExtrasTab competition={loaded} />}
            </>
          )}
        </QueryBoundary>
      </View>
    </View>
  );

  return (
    <View style={styles.screen}>
      <TopBar competition={summary} isOpaque={isPosterHidden || isSearching} />
      <FlashList
        ref={listRef}
        {...pullToRefresh}
        progressViewOffset={TOP_BAR_HEIGHT}
        ListHeaderComponent={header}
        data={tab === "sections" ? search.matches : []}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === search.matches.length - 1}
            style={styles.row}
          >
            <SectionRow
              section={item}
              competition={summary}
              onPress={canEnter ? () => openWizard(item.id) : undefined}
            />
          </CardSegment>
        )}
        ListFooterComponent={
          <View style={{ height: isSearching ? keyboardHeight : spacing.lg }} />
        }
        onScroll={({ nativeEvent }) =>
          setIsPosterHidden(
            nativeEvent.contentOffset.y > HERO_HEIGHT - TOP_BAR_HEIGHT,
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
      <CompetitionActions
        competition={competition ?? summary}
        onEnter={openWizard}
      />
      {wizardTarget && (
        <EntryWizard
          competitionId={summary.id}
          sectionId={wizardTarget.sectionId}
          onClose={() => setWizardTarget(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  tabContent: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: { marginHorizontal: spacing.lg },
}));
