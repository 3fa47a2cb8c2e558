import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { useSecondsLeft } from '../../hooks/clock';
import { AppText } from '../common/AppText';

const HURRY_S = 8;

/** An offer's time left, in seconds. `wide` fills its row, with a draining bar. */
export function OfferCountdown({ offer, wide, t }) {
  const life = Math.max(1, Math.ceil((offer.expiresAtMs - Date.parse(offer.createdAt)) / 1000));
  const seconds = Math.min(life, useSecondsLeft(offer.expiresAtMs));
  const hurry = seconds <= HURRY_S;
  const time = (
    <AppText
      // Inside a card it is hidden from screen readers, or the card's name would change every second.
      aria-hidden={!wide}
      variant={wide ? 'label' : 'caption'}
      color={hurry ? colors.dangerText : colors.textMuted}
      style={styles.seconds}
    >
      {t(wide ? 'confirm.heldFor' : 'offers.secondsLeft', { seconds })}
    </AppText>
  );
  if (!wide) return time;

  return (
    <View style={styles.countdown}>
      <View style={styles.track}>
        <View style={[styles.bar, hurry && styles.hurry, { transform: [{ scaleX: seconds / life }] }]} />
      </View>
      {time}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  track: { flexGrow: 1, width: 28, height: 4, backgroundColor: colors.border },
  bar: { height: 4, transformOrigin: 'left', backgroundColor: colors.primary },
  hurry: { backgroundColor: colors.danger },
  seconds: { minWidth: 30, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
