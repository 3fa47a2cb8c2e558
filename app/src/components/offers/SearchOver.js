import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useStartSearch } from '../../hooks/useStartSearch';
import { useOnline } from '../../store/connectionStore';
import { tripOf, useDraftStore } from '../../store/draftStore';
import { setupScreenFor } from '../../utils/setupScreenFor';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { RefusalNotice } from '../common/RefusalNotice';
import { Screen } from '../common/Screen';
import { RouteSummary } from '../ride/RouteSummary';

/** A booking that ended with no ride, and the two ways on. Unless given other words, it speaks of a search. */
export function SearchOver({ booking, heading, title, text }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const searchAgain = useStartSearch({ replace: true });
  const ending = booking.status === 'cancelled' ? 'cancelled' : 'timedOut';

  function bookLater() {
    const draft = useDraftStore.getState();
    draft.loadFromBooking(booking);
    draft.setMode('later');
    navigation.popTo(setupScreenFor(booking.tripType));
  }

  return (
    <Screen
      title={heading ?? t('offers.title')}
      footer={
        <>
          <RefusalNotice error={searchAgain.error} />
          <Button
            title={t('common.searchAgain')}
            busy={searchAgain.busy}
            disabled={!online}
            onPress={() => searchAgain.run({ ...tripOf(booking), carClasses: booking.carClasses })}
          />
          <Button variant="secondary" title={t('common.bookLater')} disabled={!online} onPress={bookLater} />
        </>
      }
    >
      <EmptyState
        icon={SearchX}
        title={title ?? t(`offers.${ending}.title`)}
        text={text ?? t(`offers.${ending}.text`)}
      />
      <Card>
        <RouteSummary trip={booking} />
      </Card>
    </Screen>
  );
}
