import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { typeface } from '../lib/typeface';

export const FONT_FILES = {
  Jakarta400: PlusJakartaSans_400Regular,
  Jakarta600: PlusJakartaSans_600SemiBold,
  Jakarta700: PlusJakartaSans_700Bold,
};

const style = (weight, size, lineHeight) => typeface({ family: `Jakarta${weight}`, weight, size, lineHeight });

// Line heights leave room for Devanagari's vowel signs.
export const textStyles = {
  display: style(700, 32, 42),
  title: style(700, 22, 30),
  amount: style(700, 22, 28),
  heading: style(700, 17, 24),
  body: style(400, 15, 22),
  strong: style(600, 15, 22),
  label: style(600, 13, 18),
  caption: style(400, 13, 18),
  tag: style(700, 11, 16),
  // Mobile browsers zoom in on a field whose text is under 16.
  input: style(400, 16, 22),
};
