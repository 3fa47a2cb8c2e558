export const isoOf = (instant) => new Date(instant).toISOString();
