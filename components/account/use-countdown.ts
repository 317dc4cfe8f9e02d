import { useEffect, useState } from "react";

/** Seconds left, by the clock: timers pause while the user is in another app reading the code. */
export function useCountdown(): [
  secondsLeft: number,
  start: (seconds: number) => void,
] {
  const [{ now, end }, setTimes] = useState({ now: 0, end: 0 });

  useEffect(() => {
    if (now >= end) return;
    const timer = setTimeout(() => setTimes({ now: Date.now(), end }), 1000);
    return () => clearTimeout(timer);
  }, [now, end]);

  const start = (seconds: number) =>
    setTimes({ now: Date.now(), end: Date.now() + seconds * 1000 });
  return [Math.max(0, Math.round((end - now) / 1000)), start];
}
