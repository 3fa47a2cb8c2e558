export const typeface = ({ family, size, lineHeight }) => ({ fontFamily: family, fontSize: size, lineHeight });
