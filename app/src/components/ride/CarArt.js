import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { CANVAS, CAR_SHAPES } from './carShapes';

const RUBBER = '#161C24';
const SPOKE_ANGLES = [0, 72, 144, 216, 288];

function Wheel({ x, radius }) {
  const rim = radius * 0.64;
  return (
    <G transform={`translate(${x} ${CANVAS.ground - radius})`}>
      <Circle r={radius} fill={RUBBER} />
      <Circle r={rim} fill="#4B5563" stroke="#E5E9EF" strokeWidth={1.6} />
      {SPOKE_ANGLES.map((angle) => (
        <Path key={angle} d={`M0 0V${-rim}`} stroke="#E5E9EF" strokeWidth={3.2} transform={`rotate(${angle})`} />
      ))}
      <Circle r={2} fill="#6B7280" />
    </G>
  );
}

/** A side view of a car of this class. It is decoration: the class is always named beside it. */
export const CarArt = memo(function CarArt({ carClass, width }) {
  const id = useId().replace(/\W/g, '');
  const { paint, wheels, ...shape } = CAR_SHAPES[carClass];
  const [rear, front] = wheels.centres;
  const axle = CANVAS.ground - wheels.radius;

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * CANVAS.height) / CANVAS.width}
        viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
      >
        <Defs>
          <LinearGradient id={`paint${id}`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={paint.light} />
            <Stop offset="0.6" stopColor={paint.base} />
            <Stop offset="1" stopColor={paint.dark} />
          </LinearGradient>
          <ClipPath id={`body${id}`}>
            <Path d={shape.body} />
          </ClipPath>
        </Defs>
        <Ellipse cx={(rear + front) / 2} cy={CANVAS.ground} rx={(front - rear) * 0.82} ry={4.5} fill="#0D1B1E22" />
        <Path d={shape.body} fill={`url(#paint${id})`} />
        <Path d={shape.glass} fill="#CFE4F7" stroke="#1B2633" strokeWidth={1.8} strokeLinejoin="round" />
        <Path d={shape.glint} fill="#FFFFFF" opacity={0.7} />
        <Path d={shape.screens} fill="#1B2633" />
        <Path d={shape.pillars} stroke="#1B2633" strokeWidth={3.5} />
        <Path d={shape.crease} stroke="#FFFFFF" strokeOpacity={0.3} strokeWidth={1.4} fill="none" />
        <Path d={shape.doors} stroke={RUBBER} strokeOpacity={0.3} fill="none" />
        <Path d={shape.handles} stroke="#F3F6FA" strokeWidth={2.2} strokeLinecap="round" />
        <Path d={shape.mirror} fill={paint.dark} />
        <Path d={shape.headlamp} fill="#FFFBE8" />
        <Path d={shape.tailLamp} fill="#EF4444" />
        <Path d={shape.trim} fill="#222B36" />
        <G clipPath={`url(#body${id})`}>
          {wheels.centres.map((x) => (
            <Circle key={x} cx={x} cy={axle} r={wheels.radius + 4} fill="#2A3441" />
          ))}
        </G>
        {wheels.centres.map((x) => (
          <Wheel key={x} x={x} radius={wheels.radius} />
        ))}
      </Svg>
    </View>
  );
});
