import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { AppText } from '../common/AppText';

/** The icon, question and explanation at the top of a step of signing in. */
export function Introduction({ icon: Icon, title, text }) {
  return (
    <View style={styles.block}>
      <View style={styles.icon}>
        <Icon size={28} color={colors.onPrimary} />
      </View>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color={colors.textMuted}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs, marginVertical: space.sm },
  icon: {
    alignSelf: 'flex-start',
    marginBottom: space.md,
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
