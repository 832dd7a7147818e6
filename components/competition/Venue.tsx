import type { ReactElement } from "react";
import { View } from "react-native";
import Icon from "@/components/ui/Icon";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import Text from "@/components/ui/Text";
import { useDistanceUnit } from "@/lib/account/distance-unit";
import { useAdapters } from "@/lib/adapters";
import { COUNTRY_NAMES } from "@/lib/competitions/labels";
import type { CompetitionSummary } from "@/lib/competitions/queries";
import {
  calculateDistanceKm,
  formatCoordinates,
  formatDistance,
} from "@/lib/location/distance";
import { usePosition } from "@/lib/location/hooks";
import { createThemedStyles, radii, spacing } from "@/lib/theme";

const MAP_HEIGHT = 132;
const PIN_SIZE = 44;
const RING_SIZES = [76, 120, 176];

export default function Venue({
  competition,
}: {
  competition: CompetitionSummary;
}): ReactElement {
  const styles = useStyles();
  const { VenueMap } = useAdapters();
  const position = usePosition();
  const distanceUnit = useDistanceUnit();
  const { venueName, region, lat, lng } = competition;
  return (
    <View>
      <ListRow
        leading={<IconTile icon="location" />}
        title={venueName}
        subtitle={
          position
            ? `${formatDistance(calculateDistanceKm(position, competition), distanceUnit)} from you`
            : region
        }
      />
      <View
        accessible
        role="img"
        aria-label={`Location of ${venueName} in ${region}, ${COUNTRY_NAMES[competition.country]}`}
        pointerEvents="none"
        style={styles.map}
      >
        <VenueMap
          coordinates={{ lat, lng }}
          fallback={<VenueCard competition={competition} />}
        />
      </View>
    </View>
  );
}

function VenueCard({
  competition,
}: {
  competition: CompetitionSummary;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.cardText}>
        <Text variant="overline" color="accent">
          {COUNTRY_NAMES[competition.country]}
        </Text>
        <Text variant="title">{competition.region}</Text>
        <Text variant="caption" color="muted" isTabular>
          {formatCoordinates(competition)}
        </Text>
      </View>
      <View style={styles.pin}>
        {RING_SIZES.map((size) => (
          <View
            key={size}
            style={[styles.ring, { width: size, height: size }]}
          />
        ))}
        <Icon name="location" color="onAccent" size={24} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: {
    minHeight: MAP_HEIGHT,
    overflow: "hidden",
    backgroundColor: colors.accentTint,
  },
  card: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xl,
    padding: spacing.lg,
    paddingRight: spacing.xxl,
  },
  cardText: { flex: 1, gap: 2 },
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  ring: {
    position: "absolute",
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    opacity: 0.07,
  },
}));
