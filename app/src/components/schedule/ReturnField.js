import { canReturn } from '@citycab/core/schedule.js';
import { useTranslation } from 'react-i18next';
import { useDraftStore } from '../../store/draftStore';
import { returnWindow } from '../../utils/pickerWindow';
import { DateTimeField } from './DateTimeField';

/** When the draft's return trip heads home, given when it `startsAt`. */
export function ReturnField({ startsAt, city }) {
  const { t } = useTranslation();
  const { returnAt, change } = useDraftStore();
  const value = Date.parse(returnAt);
  return (
    <DateTimeField
      label={t('outstation.returnAt')}
      value={value}
      range={returnWindow(startsAt)}
      city={city}
      error={!canReturn(value, startsAt) && t('refusal.RETURN_TOO_EARLY')}
      onChange={(instant) => change({ returnAt: new Date(instant).toISOString() })}
    />
  );
}
