/** How long a record of where someone was is kept. */
export const KEEP_POSITIONS_HOURS = 30 * 24;
