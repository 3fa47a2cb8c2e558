import { useWindowDimensions } from 'react-native';
import { useTextScale } from './useTextScale';

const NARROWEST_ROOMY = 375;

export const useNarrowScreen = () => useWindowDimensions().width < NARROWEST_ROOMY;

/** Whether text is so large that things side by side should be stacked. */
export const useLargeText = () => useTextScale() >= 1.3;
