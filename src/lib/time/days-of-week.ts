/** In display order, from Monday. 0 is Sunday. */
export const DAYS_OF_WEEK = [1, 2, 3, 4, 5, 6, 0];
