import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { loadAsync } from 'expo-font';

export const loadTypeface = () =>
  loadAsync({
    Jakarta400: PlusJakartaSans_400Regular,
    Jakarta600: PlusJakartaSans_600SemiBold,
    Jakarta700: PlusJakartaSans_700Bold,
  });

export const typeface = ({ weight, size, lineHeight }) => ({
  fontFamily: `Jakarta${weight}`,
  fontSize: size,
  lineHeight,
});
