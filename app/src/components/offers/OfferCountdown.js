import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { useHasPassed, useSecondsLeft } from '../../hooks/clock';
import { SecondsText } from './SecondsText';

const HURRY_S = 8;

function TimeBar({ deadline, life, hurry }) {
  const scaleX = Math.min(life, useSecondsLeft(deadline)) / life;
  return (
    <View style={styles.track}>
      <View style={[styles.bar, hurry && styles.hurry, { transform: [{ scaleX }] }]} />
    </View>
  );
}

/** An offer's time left, in seconds. `wide` fills its row, with a draining bar. */
export function OfferCountdown({ offer: { createdAt, expiresAtMs }, wide, t }) {
  const life = Math.max(1, Math.ceil((expiresAtMs - Date.parse(createdAt)) / 1000));
  const hurry = useHasPassed(expiresAtMs - HURRY_S * 1000) || life <= HURRY_S;
  const time = (
    <SecondsText
      deadline={expiresAtMs}
      describe={(seconds) => t(wide ? 'confirm.heldFor' : 'offers.secondsLeft', { seconds: Math.min(life, seconds) })}
      // Inside a card it is hidden from screen readers, or the card's name would change every second.
      aria-hidden={!wide}
      variant={wide ? 'label' : 'caption'}
      color={hurry ? colors.dangerText : colors.textMuted}
      style={styles.seconds}
    />
  );
  if (!wide) return time;

  return (
    <View style={styles.countdown}>
      <TimeBar deadline={expiresAtMs} life={life} hurry={hurry} />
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
