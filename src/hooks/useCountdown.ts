import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Counts down from mounting. It reads the clock, because timers pause in the background. */
export function useCountdown(durationSec: number): number {
  const [remainingSec, setRemainingSec] = useState(durationSec);

  useEffect(() => {
    const startTimeMs = Date.now();
    const timer = setInterval(() => {
      const elapsedSec = Math.round((Date.now() - startTimeMs) / millisecondsInSecond);
      setRemainingSec(Math.max(durationSec - elapsedSec, 0));
    }, millisecondsInSecond);
    return () => clearInterval(timer);
  }, [durationSec]);

  return remainingSec;
}
