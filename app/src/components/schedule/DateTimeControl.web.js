import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, size, space } from '../../constants/layout';
import { textStyles } from '../../constants/typography';
import { formatCityDate, formatCityTime } from '../../utils/cityTime';
import { timeChoices } from '../../utils/timeChoices';
import { Row } from '../common/Row';
import { controlStyles } from './controlStyles';

const CAPTIONS = {
  date: formatCityDate,
  hour: (instant, city) => formatCityTime(instant, city).replace(/:\d\d/, ''),
  minute: (instant, city) => formatCityTime(instant, city).match(/:\d\d/)[0],
};

const SELECT = {
  ...textStyles.input,
  appearance: 'none',
  width: '100%',
  minHeight: size.input - 2,
  padding: `0 ${space.xxl + space.xs}px 0 ${space.md}px`,
  border: 0,
  borderRadius: radius.md,
  background: 'none',
  color: colors.text,
  cursor: 'pointer',
};

/** Three lists, since a browser's own date field knows only the device's zone and lets any time be typed. */
export function DateTimeControl({ label, value, range, city, wrong, onPick }) {
  const { t } = useTranslation();
  const choices = timeChoices(value, range, city);

  const list = (part) => (
    <View style={[controlStyles.box, wrong && controlStyles.wrong]}>
      <select
        aria-label={t('schedule.part', { label, part: t(`schedule.${part}`) })}
        aria-invalid={wrong}
        value={value}
        onChange={(event) => onPick(Number(event.target.value))}
        style={SELECT}
      >
        {choices[part].map(({ starts, gives, allowed }) => (
          <option key={starts} value={gives} disabled={!allowed}>
            {CAPTIONS[part](starts, city)}
          </option>
        ))}
      </select>
      <View style={styles.chevron}>
        <ChevronDown size={16} color={colors.textMuted} />
      </View>
    </View>
  );

  return (
    <Row wrap>
      {list('date')}
      <Row wrap style={styles.time}>
        {list('hour')}
        {list('minute')}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { flexGrow: 1, maxWidth: '100%' },
  chevron: { position: 'absolute', right: space.sm, pointerEvents: 'none' },
});
