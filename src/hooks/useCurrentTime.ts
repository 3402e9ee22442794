import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useResumeEffect } from './useResumeEffect';

/** The time, updated every minute and on return from the background, where timers do not run. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());

  useResumeEffect(() => setNow(new Date()));
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), millisecondsInMinute);
    return () => clearInterval(timer);
  }, []);

  return now;
}
