import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { CompetitionSummary } from "@/lib/competitions/queries";
import { createThemedStyles } from "@/lib/theme";
import TypeArtwork from "./TypeArtwork";

const FADE_DURATION_MS = 150;

interface PosterProps {
  competition: Pick<CompetitionSummary, "posterUrl" | "type">;
  /** Sets the size. The poster is cropped to it around its centre. */
  style: StyleProp<ViewStyle>;
}

/** Decorative. Shows artwork for the competition's type when there is no poster, or it cannot load. */
export default function Poster({
  competition: { posterUrl, type },
  style,
}: PosterProps): ReactElement {
  const styles = useStyles();
  // A URL and not a flag, because a recycled list row keeps its state.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {posterUrl === null || posterUrl === failedUrl ? (
        <TypeArtwork type={type} />
      ) : (
        <Image
          source={{ uri: posterUrl }}
          recyclingKey={posterUrl}
          accessibilityLabel=""
          contentFit="cover"
          cachePolicy="memory-disk"
          transition={FADE_DURATION_MS}
          onError={() => setFailedUrl(posterUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: "hidden", backgroundColor: colors.border },
}));
