/** Tuesday 12 January */
export const LONG_DAY = { weekday: 'long', day: 'numeric', month: 'long' } as const;

/** 12 Jan */
export const DAY_AND_MONTH = { day: 'numeric', month: 'short' } as const;
