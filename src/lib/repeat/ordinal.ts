/** The `ordinal` of "the last Friday of the month". */
export const LAST_ORDINAL = -1;
