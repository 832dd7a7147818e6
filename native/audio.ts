import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioStatus,
} from "expo-audio";
import type { AudioAdapter, PlaybackStatus } from "@/lib/audio/audio-adapter";

const STATUS_INTERVAL_MS = 250;

export function createAudio(): AudioAdapter {
  return {
    createPlayback({ url, headers }, onStatus) {
      // iOS starts with this off, whatever the documented default says.
      void setAudioModeAsync({ playsInSilentMode: true });
      // The source is streamed, because `downloadFirst` would drop the headers.
      const player = createAudioPlayer(
        { uri: url, headers },
        { updateInterval: STATUS_INTERVAL_MS },
      );
      const subscription = player.addListener(
        "playbackStatusUpdate",
        (status) =>
          onStatus({
            state: getState(status),
            positionSeconds: status.currentTime,
          }),
      );
      return {
        play: () => player.play(),
        pause: () => player.pause(),
        seekTo: (seconds) => player.seekTo(seconds),
        release() {
          subscription.remove();
          player.pause();
          // `remove` only unregisters the player; `release` frees it.
          player.remove();
          player.release();
        },
      };
    },
  };
}

function getState(status: AudioStatus): PlaybackStatus["state"] {
  if (status.error) return "failed";
  if (status.didJustFinish) return "finished";
  if (status.isBuffering || !status.isLoaded) return "loading";
  return status.playing ? "playing" : "paused";
}
