import type { Clock } from '@/services';

/** Stands still until a test assigns `now` or `timeZone`. */
export class FakeClock implements Clock {
  constructor(
    public now = '2027-01-12T15:00:00.000Z',
    public timeZone = 'UTC',
  ) {}

  getNow(): Date {
    return new Date(this.now);
  }

  getTimeZone(): string {
    return this.timeZone;
  }
}
