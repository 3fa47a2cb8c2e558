import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { useSecondsLeft } from '../../hooks/clock';
import { formatCountdown } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

const ICON = <Timer size={16} color={colors.primaryDark} />;

export function SearchCountdown({ until }) {
  const { t } = useTranslation();
  const time = formatCountdown(useSecondsLeft(until));
  return (
    <Row gap={space.xs} accessible role="timer" aria-label={t('offers.searchEndsIn', { time })} style={styles.pill}>
      {ICON}
      <AppText variant="label" color={colors.primaryDark} style={styles.time}>
        {time}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: radius.pill, backgroundColor: colors.primaryTint },
  time: { fontVariant: ['tabular-nums'] },
});
