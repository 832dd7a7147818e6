import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Card from "@/components/ui/Card";
import Skeleton from "@/components/ui/Skeleton";
import { radii, spacing } from "@/lib/theme";
import { CARD_POSTER_HEIGHT } from "./CompetitionCard";

export default function CardSkeletons({
  cardCount,
}: {
  cardCount: number;
}): ReactElement[] {
  return Array.from({ length: cardCount }, (_, index) => (
    <Card key={index}>
      <Skeleton height={CARD_POSTER_HEIGHT} radius={0} />
      <View style={styles.summary}>
        <Skeleton width={48} height={54} radius={radii.control} />
        <View style={styles.text}>
          <Skeleton width="40%" height={12} />
          <Skeleton width="80%" height={18} />
          <Skeleton width="30%" height={12} />
          <Skeleton width="55%" height={12} />
        </View>
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
