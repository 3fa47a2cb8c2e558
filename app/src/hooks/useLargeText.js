import { useTextScale } from './useTextScale';

/** Whether text is so large that things side by side should be stacked. */
export const useLargeText = () => useTextScale() >= 1.3;
