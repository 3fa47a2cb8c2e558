// In rem, text follows the browser's text size as it follows the system's on a phone.
const rem = (points) => `${points / 16}rem`;

export const typeface = ({ family, weight, size, lineHeight }) => ({
  fontFamily: `${family}, system-ui, sans-serif`,
  // The weight is for the fallback that draws Devanagari; the family is already that heavy.
  fontWeight: String(weight),
  fontSynthesis: 'none',
  fontSize: rem(size),
  lineHeight: rem(lineHeight),
});
