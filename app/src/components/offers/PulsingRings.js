import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, shadow } from '../../constants/layout';
import { Looping } from '../common/Looping';
import { CarArt } from '../ride/CarArt';

const SIZE = 216;
const HUB = 104;
const RINGS = 3;

const lookAt = (place) => ({
  opacity: 0.3 * (1 - place / RINGS),
  scale: (HUB + ((SIZE - HUB) * place) / RINGS) / SIZE,
});
// In each beat a ring moves out to where the next one was, so three rings make one endless wave.
const BEATS = Array.from({ length: RINGS }, (_, ring) => [lookAt(ring), lookAt(ring + 1)]);

export function PulsingRings({ carClass }) {
  return (
    <View aria-hidden style={styles.frame}>
      {BEATS.map((frames, ring) => (
        <Looping key={ring} frames={frames} duration={1100} style={styles.ring} />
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
