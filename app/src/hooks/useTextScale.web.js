// Read once: asking for a computed style while rendering would force a layout.
const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = () => textScale;
