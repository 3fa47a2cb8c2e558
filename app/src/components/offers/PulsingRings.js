import { Animated, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, shadow } from '../../constants/layout';
import { useLoop } from '../../hooks/useLoop';
import { CarArt } from '../ride/CarArt';

const SIZE = 216;
const HUB = 104;
const RINGS = [0, 1, 2];

export function PulsingRings({ carClass }) {
  const beat = useLoop(1100);
  // In each beat a ring moves out to where the next one was, so three rings make one endless wave.
  const step = (ring, valueAt) =>
    beat.interpolate({ inputRange: [0, 1], outputRange: [valueAt(ring), valueAt(ring + 1)] });
  const scaleAt = (place) => (HUB + ((SIZE - HUB) * place) / RINGS.length) / SIZE;
  const opacityAt = (place) => 0.3 * (1 - place / RINGS.length);

  return (
    <View aria-hidden style={styles.frame}>
      {RINGS.map((ring) => (
        <Animated.View
          key={ring}
          style={[styles.ring, { opacity: step(ring, opacityAt), transform: [{ scale: step(ring, scaleAt) }] }]}
        />
      ))}
      <View style={styles.hub}>
        <CarArt carClass={carClass} width={84} />
      </View>
    </View>
  );
}

const round = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill };

const styles = StyleSheet.create({
  frame: { ...round, width: SIZE, height: SIZE, alignSelf: 'center' },
  ring: { ...round, position: 'absolute', width: SIZE, height: SIZE, backgroundColor: colors.primaryLight },
  hub: { ...round, ...shadow.raised, width: HUB, height: HUB, backgroundColor: colors.surface },
});
