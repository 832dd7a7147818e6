import { useFocusEffect } from "expo-router";
import { atom, useStore } from "jotai";
import { useCallback, useEffect, useRef, useState } from "react";
import { getRemoteFile } from "@/lib/files/authorisation";
import { useRuntime } from "@/lib/runtime";
import type { Playback, PlaybackStatus } from "./audio-adapter";

const INITIAL_STATUS: PlaybackStatus = { state: "paused", positionSeconds: 0 };

/** The playback that started last, which the next one pauses. */
const activePlaybackAtom = atom<Playback | null>(null);

interface PlaybackControls extends PlaybackStatus {
  play(): void;
  pause(): void;
  seekTo(seconds: number): void;
}

/** Plays a stored file. Nothing is downloaded before the first `play`. */
export function usePlayback(fileId: string): PlaybackControls {
  const runtime = useRuntime();
  const store = useStore();
  const playbackRef = useRef<Playback | null>(null);
  const [status, setStatus] = useState(INITIAL_STATUS);

  const releasePlayback = useCallback(() => {
    if (store.get(activePlaybackAtom) === playbackRef.current)
      store.set(activePlaybackAtom, null);
    playbackRef.current?.release();
    playbackRef.current = null;
  }, [store]);

  useEffect(() => releasePlayback, [releasePlayback]);
  useFocusEffect(useCallback(() => () => playbackRef.current?.pause(), []));

  // A player that has ended or failed cannot resume, so the next `play` creates another.
  function handleStatus(nextStatus: PlaybackStatus): void {
    if (nextStatus.state === "finished" || nextStatus.state === "failed")
      releasePlayback();
    setStatus(nextStatus.state === "finished" ? INITIAL_STATUS : nextStatus);
  }

  function createPlayback(): Playback {
    const playback = runtime.adapters.audio.createPlayback(
      getRemoteFile(runtime, fileId),
      handleStatus,
    );
    if (status.positionSeconds > 0)
      void playback.seekTo(status.positionSeconds);
    setStatus({ ...status, state: "loading" });
    return playback;
  }

  return {
    ...status,
    play() {
      store.get(activePlaybackAtom)?.pause();
      playbackRef.current ??= createPlayback();
      store.set(activePlaybackAtom, playbackRef.current);
      playbackRef.current.play();
    },
    pause() {
      playbackRef.current?.pause();
      setStatus({ ...status, state: "paused" });
    },
    seekTo(positionSeconds) {
      void playbackRef.current?.seekTo(positionSeconds);
      setStatus({ ...status, positionSeconds });
    },
  };
}
