import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius } from '../../constants/layout';

/** The mark of a choice: square for one of several, `round` for one alone. */
export function Tick({ selected, round }) {
  return (
    <View style={[styles.tick, round && styles.round, selected && styles.ticked]}>
      {selected && <Check size={13} strokeWidth={3.5} color={colors.onPrimary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  round: { borderRadius: radius.pill },
  ticked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
