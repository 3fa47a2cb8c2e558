import latinExtended from '@fontsource-variable/plus-jakarta-sans/files/plus-jakarta-sans-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/plus-jakarta-sans/files/plus-jakarta-sans-latin-wght-normal.woff2';
import ranges from '@fontsource-variable/plus-jakarta-sans/unicode.json';

for (const [subset, url] of Object.entries({ latin, 'latin-ext': latinExtended })) {
  const descriptors = { weight: '200 800', display: 'swap', unicodeRange: ranges[subset] };
  document.fonts.add(new FontFace('Jakarta', `url(${url})`, descriptors));
}

/** Fetches only the part of the typeface that `text` needs. */
export const loadTypeface = (text = 'a') => document.fonts.load('1rem Jakarta', text);

// In rem, text follows the browser's text size as it follows the system's on a phone.
const rem = (points) => `${points / 16}rem`;

export const typeface = ({ weight, size, lineHeight }) => ({
  fontFamily: 'Jakarta, system-ui, sans-serif',
  fontWeight: String(weight),
  fontSynthesis: 'none',
  fontSize: rem(size),
  lineHeight: rem(lineHeight),
});
