import { MINUTE_MS } from '@citycab/core/timeUnits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { formatCityDateTime } from '../../utils/cityTime';
import { nearestIn } from '../../utils/pickerWindow';
import { AppText } from '../common/AppText';
import { DateTimeControl } from './DateTimeControl';

/** A date and time on the city's clocks. Whatever a picker lets through, `onChange` gets only instants in `range`. */
export function DateTimeField({ label, value, range, city, hint, error, refusal, onChange }) {
  const { t } = useTranslation();
  const [moved, setMoved] = useState(null);

  function pick(instant) {
    const wanted = Math.floor(instant / MINUTE_MS) * MINUTE_MS;
    const allowed = nearestIn(range, wanted);
    setMoved(allowed === wanted ? null : { to: allowed, why: allowed > wanted ? 'tooEarly' : 'tooLate' });
    onChange(allowed);
  }

  const warning = moved?.to === value && t(`schedule.${moved.why}`, { time: formatCityDateTime(value, city) });
  const problem = error || warning;
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <DateTimeControl
        label={label}
        value={value}
        range={range}
        city={city}
        wrong={Boolean(error || refusal)}
        onPick={pick}
      />
      {refusal}
      {problem && !refusal ? (
        <AppText variant="caption" color={error ? colors.dangerText : colors.warningText} role="alert">
          {problem}
        </AppText>
      ) : null}
      {hint && !problem ? (
        <AppText variant="caption" color={colors.textMuted}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
