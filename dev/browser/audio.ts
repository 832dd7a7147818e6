import type { AudioAdapter, PlaybackStatus } from "@/lib/audio/audio-adapter";

/** An audio element cannot send headers, so the file is fetched whole and played from memory. */
export function createBrowserAudio(): AudioAdapter {
  return {
    createPlayback({ url, headers }, onStatus) {
      const audio = new Audio();
      const controller = new AbortController();
      const { signal } = controller;

      function reportState(state: PlaybackStatus["state"]): void {
        if (!signal.aborted)
          onStatus({ state, positionSeconds: audio.currentTime });
      }

      async function loadSource(): Promise<void> {
        const response = await fetch(url, { headers, signal });
        audio.src = URL.createObjectURL(await response.blob());
      }

      for (const eventName of ["playing", "pause", "timeupdate"]) {
        audio.addEventListener(
          eventName,
          () => reportState(audio.paused ? "paused" : "playing"),
          { signal },
        );
      }
      audio.addEventListener("ended", () => reportState("finished"), {
        signal,
      });
      const loading = loadSource();

      return {
        play: () =>
          void loading
            .then(() => audio.play())
            .catch(() => reportState("failed")),
        pause: () => audio.pause(),
        async seekTo(seconds) {
          audio.currentTime = seconds;
        },
        release() {
          controller.abort();
          audio.pause();
          URL.revokeObjectURL(audio.src);
        },
      };
    },
  };
}
