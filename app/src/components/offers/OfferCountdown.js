import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { useSecondsLeft } from '../../hooks/clock';
import { AppText } from '../common/AppText';

const HURRY_S = 8;

/** An offer's time left, as a draining bar and in seconds. `wide` fills its row. */
export function OfferCountdown({ offer, wide, t }) {
  const life = Math.max(1, Math.ceil((offer.expiresAtMs - Date.parse(offer.createdAt)) / 1000));
  const seconds = Math.min(life, useSecondsLeft(offer.expiresAtMs));
  const hurry = seconds <= HURRY_S;

  return (
    // Inside a card it is hidden from screen readers, or the card's name would change every second.
    <View aria-hidden={!wide} style={styles.countdown}>
      <View style={[styles.track, wide && styles.wide]}>
        <View style={[styles.bar, hurry && styles.hurry, { transform: [{ scaleX: seconds / life }] }]} />
      </View>
      <AppText
        variant={wide ? 'label' : 'caption'}
        color={hurry ? colors.dangerText : colors.textMuted}
        style={styles.seconds}
      >
        {t(wide ? 'confirm.heldFor' : 'offers.secondsLeft', { seconds })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  track: { width: 28, height: 4, backgroundColor: colors.border },
  wide: { flexGrow: 1 },
  bar: { height: 4, transformOrigin: 'left', backgroundColor: colors.primary },
  hurry: { backgroundColor: colors.danger },
  seconds: { minWidth: 30, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
