import { Animated, StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radius } from '../../constants/layout';
import { useLoop } from '../../hooks/useLoop';

export function Skeleton({ height = 72, width, style }) {
  const opacity = useLoop(1400).interpolate({ inputRange: [0, 0.5, 1], outputRange: [0.8, 0.4, 0.8] });
  return <Animated.View aria-hidden style={[styles.block, { height, width, opacity }, style]} />;
}

const styles = StyleSheet.create({ block: { borderRadius: radius.lg, backgroundColor: colors.border } });
