import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Poster from "@/components/competition/Poster";
import FavouriteButton from "@/components/favourites/FavouriteButton";
import Badge from "@/components/ui/Badge";
import CalendarTile from "@/components/ui/CalendarTile";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { getCompetitionBadge } from "@/lib/competitions/entry-window";
import { TYPE_NAMES } from "@/lib/competitions/labels";
import type { CompetitionSummary } from "@/lib/competitions/queries";
import { joinParts } from "@/lib/text";
import { spacing } from "@/lib/theme";
import { formatDateRange } from "@/lib/time";

export const CARD_POSTER_HEIGHT = 140;

interface CompetitionCardProps {
  competition: CompetitionSummary;
  distance: string | null;
  now: number;
}

function CompetitionCard({
  competition,
  distance,
  now,
}: CompetitionCardProps): ReactElement {
  const { id, name, startDate, endDate, venueName, region } = competition;
  const badge = getCompetitionBadge(competition, now);
  const year = endDate.slice(0, 4);
  const isThisYear = Number(year) === new Date(now).getFullYear();
  const dates =
    formatDateRange(startDate, endDate) + (isThisYear ? "" : ` ${year}`);
  const category = joinParts(TYPE_NAMES[competition.type], region);
  const venue = joinParts(venueName, distance);

  return (
    <Card testID="competition-card" style={styles.card}>
      <Touchable
        aria-label={joinParts(name, badge?.label, dates, venue, category)}
        onPress={() => router.push(`/competitions/${id}`)}
      >
        <Poster competition={competition} style={styles.poster} />
        {badge && (
          <View style={styles.badge}>
            <Badge {...badge} />
          </View>
        )}
        <View style={styles.summary}>
          <CalendarTile date={startDate} />
          <View style={styles.text}>
            <Text variant="overline" color="accent" numberOfLines={2}>
              {category}
            </Text>
            <Text variant="heading" numberOfLines={3}>
              {name}
            </Text>
            <Text variant="caption" color="muted">
              {dates}
            </Text>
            <Text variant="caption" color="muted">
              {venue}
            </Text>
          </View>
        </View>
      </Touchable>
      <View style={styles.heart}>
        <FavouriteButton
          subject={name}
          targetType="competition"
          targetId={id}
          competitionId={id}
        />
      </View>
    </Card>
  );
}

export default memo(CompetitionCard);

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  poster: { height: CARD_POSTER_HEIGHT },
  badge: { position: "absolute", top: spacing.md, left: spacing.md },
  heart: { position: "absolute", top: spacing.sm, right: spacing.sm },
  summary: { flexDirection: "row", gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2 },
});
