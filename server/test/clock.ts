import { onTestFinished, vi } from 'vitest';

/** Freezes `Date` for the test and its in-process servers. Timers stay real. */
export function setCurrentTime(time: string | number): void {
  vi.setSystemTime(time);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}

export function advanceTime(durationMs: number): void {
  setCurrentTime(Date.now() + durationMs);
}
