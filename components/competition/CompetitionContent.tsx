import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { Keyboard, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import CardSegment from "@/components/ui/CardSegment";
import OfflineBanner from "@/components/ui/OfflineBanner";
import SegmentedControl from "@/components/ui/SegmentedControl";
import EntryWizard from "@/components/wizard/EntryWizard";
import { useIsOnline } from "@/lib/api/connectivity";
import type { Schemas } from "@/lib/api/types";
import type { Competition } from "@/lib/competitions/queries";
import { useSectionSearch } from "@/lib/competitions/section-search";
import { useIsSheetOpen } from "@/lib/open-sheets";
import { usePullToRefresh } from "@/lib/pull-to-refresh";
import { useRequireSession } from "@/lib/session/hooks";
import { createThemedStyles, spacing } from "@/lib/theme";
import AboutTab from "./AboutTab";
import CompetitionActions from "./CompetitionActions";
import ExtrasTab from "./ExtrasTab";
import Hero, { HERO_HEIGHT } from "./Hero";
import SectionFilters from "./SectionFilters";
import SectionRow from "./SectionRow";
import TopBar, { TOP_BAR_HEIGHT, TopBarSpace } from "./TopBar";

type Tab = "about" | "sections" | "extras";

interface CompetitionContentProps {
  competition: Competition;
  query: UseQueryResult<Competition>;
}

export default function CompetitionContent({
  competition,
  query,
}: CompetitionContentProps): ReactElement {
  const styles = useStyles();
  const [tab, setTab] = useState<Tab>("about");
  const [isPosterHidden, setIsPosterHidden] = useState(false);
  const [wizardTarget, setWizardTarget] = useState<{
    sectionId?: string;
  } | null>(null);
  const search = useSectionSearch(competition.sections);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const requireSession = useRequireSession();
  const canEnter = useIsOnline() && competition.entryWindowState !== "closed";
  const listRef = useRef<FlashListRef<Schemas["Section"]>>(null);

  // With the poster in place, the keyboard would cover every search result.
  const keyboardHeight = useKeyboardState((state) =>
    state.isVisible ? state.height : 0,
  );
  const isSheetOpen = useIsSheetOpen();
  const isUncovered = useIsFocused() && !isSheetOpen;
  const isSearching = tab === "sections" && keyboardHeight > 0 && isUncovered;
  useEffect(() => {
    if (isSearching) listRef.current?.scrollToTop();
  }, [isSearching]);

  function openWizard(sectionId?: string): void {
    Keyboard.dismiss();
    requireSession(() => setWizardTarget({ sectionId }));
  }

  const header = (
    <View>
      {isSearching ? (
        <TopBarSpace />
      ) : (
        <Hero
          competition={competition}
          banner={<OfflineBanner query={query} />}
        />
      )}
      <View style={styles.tabContent}>
        <SegmentedControl<Tab>
          label="Competition details"
          value={tab}
          onChange={setTab}
          options={[
            { value: "about", label: "About" },
            {
              value: "sections",
              label: `Sections ${competition.sections.length}`,
            },
            { value: "extras", label: "Extras" },
          ]}
        />
        {tab === "about" && <AboutTab competition={competition} />}
        {tab === "sections" && <SectionFilters search={search} />}
        {tab === "extras" && <ExtrasTab competition={competition} />}
      </View>
    </View>
  );

  return (
    <View style={styles.screen}>
      <TopBar
        competition={competition}
        isOpaque={isPosterHidden || isSearching}
      />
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
              competition={competition}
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
      <CompetitionActions competition={competition} onEnter={openWizard} />
      {wizardTarget && (
        <EntryWizard
          competitionId={competition.id}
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
