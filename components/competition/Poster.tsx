import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useIsOnline } from "@/lib/api/connectivity";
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
  // A failure holds for one URL and network state: list rows are recycled, and the network returns.
  const attemptKey = `${useIsOnline()} ${posterUrl}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {posterUrl === null || attemptKey === failedAttemptKey ? (
        <TypeArtwork type={type} />
      ) : (
        <Image
          source={{ uri: posterUrl }}
          recyclingKey={posterUrl}
          accessibilityLabel=""
          contentFit="cover"
          cachePolicy="memory-disk"
          transition={FADE_DURATION_MS}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: "hidden", backgroundColor: colors.border },
}));
