import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import SegmentedControl from "@/components/ui/SegmentedControl";
import { spacing } from "@/lib/theme";
import { formatDate } from "@/lib/time";

interface DayTabsProps {
  eventDays: string[];
  value: string;
  onChange(eventDay: string): void;
}

/** Fills the width, and scrolls sideways for a festival with more days than fit. */
export default function DayTabs({
  eventDays,
  value,
  onChange,
}: DayTabsProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const previousDayCount = eventDays.indexOf(value) - 1;
  const offset = Math.max(
    0,
    (contentWidth / eventDays.length) * previousDayCount,
  );

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: offset });
  }, [offset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={setContentWidth}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <SegmentedControl
        label="Day"
        options={eventDays.map((day) => ({
          value: day,
          label: formatDate(day, "EEE d MMM"),
        }))}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: {
    flexGrow: 1,
    flexDirection: "column",
    paddingHorizontal: spacing.lg,
  },
});
