import { useWindowDimensions } from 'react-native';

const NARROWEST_ROOMY = 375;

export const useNarrowScreen = () => useWindowDimensions().width < NARROWEST_ROOMY;
