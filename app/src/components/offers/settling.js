export const SETTLE_MS = 240;

export const PLACED = { position: 'absolute', top: 0, left: 0, right: 0 };
