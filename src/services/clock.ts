export interface Clock {
  getNow(): Date;
  /** Returns an IANA name such as `America/Santiago`. */
  getTimeZone(): string;
}
