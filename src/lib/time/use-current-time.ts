import { getLocalDate, type LocalDate, type Timestamp } from '@caplamp/domain/common';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices, type Clock } from '@/services';

/** Divides a minute, so an update falls on midnight in every time zone. */
const UPDATE_INTERVAL_MS = 15_000;

interface CurrentTime {
  now: Timestamp;
  localDate: LocalDate;
  timeZone: string;
}

function readCurrentTime(clock: Clock): CurrentTime {
  const now = clock.getNow();
  const timeZone = clock.getTimeZone();
  return { now: now.toISOString(), localDate: getLocalDate(now, timeZone), timeZone };
}

/** Updates every `UPDATE_INTERVAL_MS` and when the app returns to the foreground. */
export function useCurrentTime(): CurrentTime {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() => readCurrentTime(clock));

  useEffect(() => {
    const updateTime = () => setCurrentTime(readCurrentTime(clock));
    const elapsedMs = Date.parse(currentTime.now) % UPDATE_INTERVAL_MS;
    const timer = setTimeout(updateTime, UPDATE_INTERVAL_MS - elapsedMs);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, currentTime]);

  return currentTime;
}
