import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius } from '../../constants/layout';
import { ListRow } from './ListRow';

/** The whole row is the switch, so the knob is only drawn: a real Switch inside would be a second, smaller control. */
export function SwitchRow({ value, onChange, ...row }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      right={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.knob} />
        </View>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.borderStrong },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  knob: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.surface },
});
