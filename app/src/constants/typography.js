import { typeface } from '../lib/typeface';

const style = (weight, size, lineHeight) => typeface({ weight, size, lineHeight });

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
