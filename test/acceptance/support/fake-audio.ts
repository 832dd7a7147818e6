import type { PlaybackStatus } from "@/lib/audio/audio-adapter";
import type { RemoteFile } from "@/lib/files/file-transfer";

function createFakePlayback(
  source: RemoteFile,
  reportStatus: (status: PlaybackStatus) => void,
) {
  function setPlaying(isPlaying: boolean) {
    playback.isPlaying = isPlaying;
    reportStatus({
      state: isPlaying ? "playing" : "paused",
      positionSeconds: playback.positionSeconds,
    });
  }
  const playback = {
    source,
    reportStatus,
    isPlaying: false,
    positionSeconds: 0,
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    async seekTo(seconds: number) {
      playback.positionSeconds = seconds;
    },
    release() {
      playback.isPlaying = false;
    },
  };
  return playback;
}

/** Records each playback in `playbacks`, and makes no sound. */
export function createFakeAudio() {
  const playbacks: ReturnType<typeof createFakePlayback>[] = [];
  return {
    playbacks,
    createPlayback(
      source: RemoteFile,
      onStatus: (status: PlaybackStatus) => void,
    ) {
      const playback = createFakePlayback(source, onStatus);
      playbacks.push(playback);
      return playback;
    },
  };
}
