import type { RemoteFile } from "@/lib/files/file-transfer";

export interface PlaybackStatus {
  state: "loading" | "playing" | "paused" | "finished" | "failed";
  positionSeconds: number;
}

export interface Playback {
  play(): void;
  pause(): void;
  seekTo(seconds: number): Promise<void>;
  /** Stops the sound and the status reports. The playback cannot be used afterwards. */
  release(): void;
}

export interface AudioAdapter {
  /** Streams `source`, which is audible even with the phone on silent. */
  createPlayback(
    source: RemoteFile,
    onStatus: (status: PlaybackStatus) => void,
  ): Playback;
}
