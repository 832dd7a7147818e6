import { Image } from "expo-image";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import Sheet from "@/components/ui/Sheet";
import { spacing } from "@/lib/theme";

const MAX_ZOOM_SCALE = 3;

interface PosterSheetProps {
  name: string;
  posterUrl: string;
  onClose(): void;
}

export default function PosterSheet({
  name,
  posterUrl,
  onClose,
}: PosterSheetProps): ReactElement {
  return (
    <Sheet title={name} overline="Poster" isFullHeight onClose={onClose}>
      <ScrollView
        tabIndex={0}
        maximumZoomScale={MAX_ZOOM_SCALE}
        contentContainerStyle={styles.content}
      >
        <Image
          accessible
          accessibilityLabel={`Poster for ${name}`}
          source={{ uri: posterUrl }}
          contentFit="contain"
          allowDownscaling={false}
          style={styles.poster}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  poster: { flex: 1 },
});
