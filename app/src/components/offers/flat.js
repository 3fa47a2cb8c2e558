/** Spread on a View with nothing positioned or overlapping in it. Phones flatten such views by themselves. */
export const FLAT = {};
