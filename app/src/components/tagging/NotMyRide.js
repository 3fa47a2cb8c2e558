import { canGiveUp } from '@citycab/core/tripRules.js';
import { useTranslation } from 'react-i18next';
import { useChange } from '../../store/changes';
import { giveUpTrip } from '../../store/resources/trips';
import { AskFirstButton } from '../trips/AskFirstButton';

/** The way out of a mistyped cab number, or of a counter's mistyped phone. Nothing for a trip that is surely theirs. */
export function NotMyRide({ booking }) {
  const { t } = useTranslation();
  const giveUp = useChange(giveUpTrip, { subject: booking.id });
  if (!canGiveUp(booking)) return null;

  return (
    <AskFirstButton
      title={t('notMyRide.button')}
      question={{ title: t('notMyRide.title'), text: t('notMyRide.text'), confirmTitle: t('notMyRide.confirm') }}
      change={giveUp}
      variables={booking.id}
    />
  );
}
