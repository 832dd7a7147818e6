import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import Poster from "@/components/competition/Poster";
import { useIsLargeText } from "@/lib/accessibility";
import type { Schemas } from "@/lib/api/types";

const MIN_WINDOW_HEIGHT = 740;

/** Left out on a short screen and with large text, where it would push the QR code or the choices out of view. */
export default function PosterStrip({
  competition,
}: {
  competition: Schemas["CompetitionReference"];
}): ReactElement | null {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  if (isLargeText || height < MIN_WINDOW_HEIGHT) return null;
  return <Poster competition={competition} style={styles.poster} />;
}

const styles = StyleSheet.create({ poster: { height: 100 } });
