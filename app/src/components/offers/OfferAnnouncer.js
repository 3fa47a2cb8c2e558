import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../utils/format';
import { Announcement } from '../common/Announcement';

const QUIET_MS = 10_000;

/** Tells a screen reader of the first offer at once, and after that sums up no more often than every 10 s. */
export const OfferAnnouncer = memo(function OfferAnnouncer({ count, lowestFare }) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const summary = focused && count > 0 ? t('offers.countFrom', { count, fare: formatMoney(lowestFare) }) : '';
  const [spoken, setSpoken] = useState('');
  const quietUntil = useRef(0);

  useEffect(() => {
    if (!summary || summary === spoken) return undefined;
    const timer = setTimeout(() => {
      quietUntil.current = Date.now() + QUIET_MS;
      setSpoken(summary);
    }, quietUntil.current - Date.now());
    return () => clearTimeout(timer);
  }, [summary, spoken]);

  return <Announcement text={spoken} />;
});
