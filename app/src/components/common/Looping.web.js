import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';

function stylesOf(frames, duration) {
  const looks = frames.map(({ opacity, scale }) => ({ opacity, transform: `scale(${scale})` }));
  return StyleSheet.create({
    still: looks[0],
    moving: {
      animationKeyframes: [Object.fromEntries(looks.map((look, at) => [`${(100 * at) / (looks.length - 1)}%`, look]))],
      animationDuration: `${duration}ms`,
      animationTimingFunction: 'linear',
      animationIterationCount: 'infinite',
    },
  });
}

/** On the web Animated renders every frame, which on a slow phone leaves no time to draw what is being waited for. */
export function Looping({ frames, duration, style }) {
  const { still, moving } = useMemo(() => stylesOf(frames, duration), [frames, duration]);
  return <View aria-hidden style={[style, useReducedMotion() ? still : moving]} />;
}
