export type Clock = {
  getNowMs: () => number;
  /** Returns the IANA name of the device's time zone. */
  getTimeZone: () => string;
  uses24HourClock: () => boolean;
};
