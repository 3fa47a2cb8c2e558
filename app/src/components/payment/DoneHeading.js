import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { AppText } from '../common/AppText';

/** A tick over a line that says what is done. */
export function DoneHeading({ title, text, color = colors.primary }) {
  return (
    <View aria-live="polite" style={styles.heading}>
      <View style={[styles.tick, { backgroundColor: color }]}>
        <Check size={26} strokeWidth={3} color={colors.onPrimary} />
      </View>
      <AppText variant="title" role="heading" center>
        {title}
      </AppText>
      {text ? (
        <AppText color={colors.textMuted} center>
          {text}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  tick: { alignSelf: 'center', marginBottom: space.xs, padding: space.md, borderRadius: radius.pill },
});
