import Svg, { Circle, Rect } from 'react-native-svg';

/** Drawn, because a flag emoji is two boxes on many systems. */
export const IndiaFlag = () => (
  <Svg width={27} height={18} viewBox="0 0 27 18" aria-hidden>
    <Rect width={27} height={6} fill="#FF9933" />
    <Rect y={6} width={27} height={6} fill="#FFFFFF" />
    <Rect y={12} width={27} height={6} fill="#138808" />
    <Circle cx={13.5} cy={9} r={2.3} fill="none" stroke="#000080" strokeWidth={0.7} />
    <Circle cx={13.5} cy={9} r={0.7} fill="#000080" />
  </Svg>
);
