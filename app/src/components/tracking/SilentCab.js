import { countsAsSilentAt } from '@citycab/core/cabProgress.js';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useHasPassed } from '../../hooks/clock';
import { useCabSighting } from '../../hooks/useCabSighting';
import { useChange } from '../../store/changes';
import { useCity } from '../../store/resources/service';
import { reportProblem } from '../../store/resources/trips';
import { formatCityDateTime } from '../../utils/cityTime';
import { Notice } from '../common/Notice';
import { AskFirstButton } from '../trips/AskFirstButton';

/** Says when a cab that has gone quiet was last seen, and in time lets the rider say that the trip is over. */
export function SilentCab({ booking }) {
  const { t } = useTranslation();
  const city = useCity(booking.cityId);
  const { ping, isLost } = useCabSighting(booking);
  const isSilent = useHasPassed(countsAsSilentAt(booking, ping));
  const report = useChange(reportProblem, { subject: booking.id });
  if (!isLost) return null;

  const seen = ping ? t('tracking.lastSeen', { time: formatCityDateTime(ping.at, city) }) : t('tracking.notSeen');
  return (
    <>
      <Notice tone="warning" icon={WifiOff} text={seen} />
      {isSilent && booking.status === 'on_trip' && (
        <AskFirstButton
          title={t('tripOver.button')}
          question={{ title: t('tripOver.title'), text: t('tripOver.text'), confirmTitle: t('tripOver.confirm') }}
          change={report}
          variables={{ bookingId: booking.id, kind: 'trip_over' }}
        />
      )}
    </>
  );
}
