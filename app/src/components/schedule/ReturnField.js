import { useTranslation } from 'react-i18next';
import { useDraftStore } from '../../store/draftStore';
import { isoOf } from '../../utils/isoOf';
import { returnWindow } from '../../utils/pickerWindow';
import { QuoteRefusal } from '../plan/QuoteRefusal';
import { DateTimeField } from './DateTimeField';

/** When a return trip heads home, given when it `startsAt`. The `quote` says if that is too early. */
export function ReturnField({ returnAt, startsAt, city, quote }) {
  const { t } = useTranslation();
  const change = useDraftStore((draft) => draft.change);
  return (
    <DateTimeField
      label={t('outstation.returnAt')}
      value={Date.parse(returnAt)}
      range={returnWindow(startsAt)}
      city={city}
      refusal={isReturnRefused(quote) && <QuoteRefusal error={quote.error} />}
      onChange={(instant) => change({ returnAt: isoOf(instant) })}
    />
  );
}

export const isReturnRefused = ({ error, isFetching }) => error?.field === 'returnAt' && !isFetching;
