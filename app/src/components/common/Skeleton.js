import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radius } from '../../constants/layout';
import { Looping } from './Looping';

const PULSE = [0.8, 0.4, 0.8].map((opacity) => ({ opacity, scale: 1 }));

export function Skeleton({ height = 72, width, style }) {
  return <Looping frames={PULSE} duration={1400} style={[styles.block, { height, width }, style]} />;
}

const styles = StyleSheet.create({ block: { borderRadius: radius.lg, backgroundColor: colors.border } });
