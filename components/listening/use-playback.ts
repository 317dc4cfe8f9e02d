import { useEvent, useEventListener } from "expo";
import { useVideoPlayer, type VideoPlayer } from "expo-video";
import { useEffect, useState } from "react";

import { useStudyChoices } from "@/store/study";

const TICK_MS = 200;

function adjust(
  player: VideoPlayer,
  changes: Partial<
    Pick<VideoPlayer, "currentTime" | "playbackRate" | "preservesPitch">
  >,
) {
  Object.assign(player, changes);
}

export function usePlayback(uri: string) {
  const speed = useStudyChoices((choices) => choices.speed);
  const player = useVideoPlayer(uri);
  const { isPlaying } = useEvent(player, "playingChange", {
    isPlaying: player.playing,
  });
  const { status } = useEvent(player, "statusChange", {
    status: player.status,
  });
  const [position, setPosition] = useState(0);
  const [duration, setDuration] = useState(() => player.duration);

  function seek(seconds: number) {
    adjust(player, { currentTime: seconds });
    setPosition(seconds);
  }

  useEventListener(player, "statusChange", (change) => {
    if (change.status === "readyToPlay") setDuration(player.duration);
  });
  useEventListener(player, "playToEnd", () => {
    player.pause();
    seek(0);
  });
  useEffect(() => {
    // On iOS, setting a rate starts a paused player.
    if (isPlaying)
      adjust(player, { preservesPitch: true, playbackRate: speed });
  }, [player, speed, isPlaying]);
  // The player's own time events cannot be used: in a browser they go on after the screen has closed.
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => {
      setPosition(player.currentTime);
      // On a phone a cached file can be ready before the listener above is attached.
      setDuration(player.duration);
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [player, isPlaying]);

  return {
    player,
    isPlaying,
    hasFailed: status === "error",
    position,
    duration,
    seek,
    toggle: () => (isPlaying ? player.pause() : player.play()),
    playFrom(seconds: number) {
      seek(seconds);
      player.play();
    },
  };
}

export type Playback = ReturnType<typeof usePlayback>;
