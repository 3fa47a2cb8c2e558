import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { colors } from '../../constants/colors';

/** A pin whose tip marks the middle of the map under it. */
export function CentrePin({ color, lifted }) {
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={40} height={112} viewBox="-20 -56 40 112">
        <Ellipse rx={5} ry={2.5} fill={colors.text} opacity={0.35} />
        <Path d={`M0 ${lifted ? -8 : 0}v-18`} stroke={colors.text} strokeWidth={2.5} strokeLinecap="round" />
        <Circle cy={lifted ? -38 : -30} r={14} fill={color} stroke={colors.surface} strokeWidth={3} />
        <Circle cy={lifted ? -38 : -30} r={4} fill={colors.surface} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
