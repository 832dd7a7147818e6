import Slider from "@react-native-community/slider";
import { useState, type ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { useIsOnline } from "@/lib/api/connectivity";
import { usePlayback } from "@/lib/audio/playback";
import {
  MAX_FIXED_TEXT_SCALE,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useColors,
} from "@/lib/theme";
import { formatMinutesAndSeconds } from "@/lib/time";

interface AudioPlayerProps {
  fileId: string;
  /** What is played; read as "Play <label>". */
  label: string;
  durationSeconds: number | null;
}

export default function AudioPlayer(props: AudioPlayerProps): ReactElement {
  // The key releases the old file's playback when the file is replaced.
  return <FilePlayer key={props.fileId} {...props} />;
}

function FilePlayer({
  fileId,
  label,
  durationSeconds,
}: AudioPlayerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { state, positionSeconds, play, pause, seekTo } = usePlayback(fileId);
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null);
  const isActive = state === "playing" || state === "loading";
  const isUnavailable = !isOnline && !isActive;
  const position = formatMinutesAndSeconds(draggedSeconds ?? positionSeconds);
  const duration = formatMinutesAndSeconds(durationSeconds ?? 0);

  // A screen reader changes the value without a drag.
  function handleValueChange(seconds: number): void {
    if (draggedSeconds !== null) setDraggedSeconds(seconds);
    else if (Math.abs(seconds - positionSeconds) >= 1) seekTo(seconds);
  }

  function finishSeeking(seconds: number): void {
    seekTo(seconds);
    setDraggedSeconds(null);
  }

  return (
    <View style={styles.container}>
      <View style={styles.player}>
        <Touchable
          aria-label={`${isActive ? "Pause" : "Play"} ${label}`}
          disabled={isUnavailable}
          onPress={isActive ? pause : play}
          style={styles.button}
        >
          {state === "loading" ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <Icon name={isActive ? "pause" : "play"} color="onAccent" />
          )}
        </Touchable>
        <Slider
          aria-label={`Position in ${label}`}
          aria-valuemin={0}
          aria-valuemax={Math.round(durationSeconds ?? 0)}
          aria-valuenow={Math.round(positionSeconds)}
          aria-valuetext={`${position} of ${duration}`}
          value={draggedSeconds ?? positionSeconds}
          maximumValue={durationSeconds ?? 0}
          disabled={isUnavailable}
          tapToSeek
          onSlidingStart={setDraggedSeconds}
          onValueChange={handleValueChange}
          onSlidingComplete={finishSeeking}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.inputBorder}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <Text
          variant="caption"
          color="muted"
          isTabular
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        >
          {position} / {duration}
        </Text>
      </View>
      {isUnavailable && (
        <Text variant="caption" color="muted">
          You’re offline. Connect to play this.
        </Text>
      )}
      {state === "failed" && isOnline && (
        <Text role="alert" variant="caption" color="danger">
          That didn’t play. Check your connection, or this phone may not play
          this kind of audio.
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.xs },
  player: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.xs + 2,
    paddingRight: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
}));
