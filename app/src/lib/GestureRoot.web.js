import { View } from 'react-native';

// The navigator has no swipe on the web, so the gesture library is left out.
export const GestureRoot = View;
