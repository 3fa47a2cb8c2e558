// Longer than the gap in a double tap, and than it takes to stop a finger that is already on its way down.
export const MOMENT_MS = 500;

// How far the two taps of a double tap may lie apart. Well under the distance between two controls.
export const SPOT_RADIUS = 28;
