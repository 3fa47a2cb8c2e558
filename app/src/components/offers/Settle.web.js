import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { SETTLE_MS, settleStyle } from './settling';

const TIMING = { duration: SETTLE_MS, easing: 'ease-out' };

// The browser's own animations run off the main thread, where Animated would render on every frame.
export function Settle({ top, minHeight, children }) {
  const row = useRef(null);
  const lastTop = useRef(null);

  useLayoutEffect(() => {
    const from = lastTop.current;
    lastTop.current = top;
    if (useReducedMotion.getState()) return;
    row.current.animate(
      from === null ? { opacity: [0.3, 1] } : { transform: [`translateY(${from - top}px)`, 'none'] },
      TIMING,
    );
  }, [top]);

  return (
    <View ref={row} style={[settleStyle, { top, minHeight }]}>
      {children}
    </View>
  );
}
