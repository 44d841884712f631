export type Region = {
  /** BCP 47 tag that dates and times are formatted in. */
  locale: string;
  /** IANA time zone name. */
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
};

export type Clock = {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Milliseconds since an arbitrary origin. Setting the clock does not change it, but sleep can pause it. */
  getMonotonicTime(): number;
  getRegion(): Region;
  /** Calls `listener` at the start of each minute. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
};
