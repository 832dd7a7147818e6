import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { TYPE_NAMES } from "@/lib/competitions/labels";
import type { CompetitionSummary } from "@/lib/competitions/queries";
import { joinParts } from "@/lib/text";
import {
  createThemedStyles,
  radii,
  spacing,
  typography,
  useColors,
} from "@/lib/theme";
import Poster from "./Poster";
import PosterSheet from "./PosterSheet";

/** The poster's height below the status bar. */
export const HERO_HEIGHT = 196;

interface HeroProps {
  competition: CompetitionSummary;
  /** Undefined until the full record has loaded. */
  hostName: string | undefined;
  /** Shown between the poster and the title. */
  banner: ReactNode;
}

export default function Hero({
  competition,
  hostName,
  banner,
}: HeroProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isPosterOpen, setIsPosterOpen] = useState(false);
  const { name, posterUrl } = competition;
  const poster = (
    <>
      <Poster
        competition={competition}
        style={{ height: insets.top + HERO_HEIGHT }}
      />
      <StatusBarScrim height={insets.top * 2} />
    </>
  );

  return (
    <View>
      {posterUrl ? (
        <Touchable
          aria-label="View the whole poster"
          onPress={() => setIsPosterOpen(true)}
        >
          {poster}
          <View style={styles.expandHint}>
            <Icon name="expand" color="white" size={14} />
          </View>
        </Touchable>
      ) : (
        poster
      )}
      {banner}
      <View style={styles.titles}>
        <Text variant="overline" color="accent">
          {joinParts(TYPE_NAMES[competition.type], competition.region)}
        </Text>
        <Text role="heading" variant="headline">
          {name}
        </Text>
        <Text variant="caption" color="muted" style={styles.hostName}>
          {hostName}
        </Text>
      </View>
      {isPosterOpen && posterUrl && (
        <PosterSheet
          name={name}
          posterUrl={posterUrl}
          onClose={() => setIsPosterOpen(false)}
        />
      )}
    </View>
  );
}

/** Keeps the light status bar legible over a pale poster. */
function StatusBarScrim({ height }: { height: number }): ReactElement {
  const styles = useStyles();
  const { black } = useColors();
  return (
    <Svg aria-hidden width="100%" height={height} style={styles.scrim}>
      <Defs>
        <LinearGradient id="status-bar-scrim" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={black} stopOpacity={0.6} />
          <Stop offset="1" stopColor={black} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#status-bar-scrim)" />
    </Svg>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { position: "absolute", top: 0 },
  expandHint: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
  hostName: { minHeight: typography.caption.lineHeight },
  titles: { gap: 2, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
