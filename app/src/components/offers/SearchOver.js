import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useSearchAgain } from '../../hooks/useStartSearch';
import { useOnline } from '../../store/connectionStore';
import { useDraftStore } from '../../store/draftStore';
import { setupScreenFor } from '../../utils/setupScreenFor';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { BookingRefusal } from '../confirm/BookingRefusal';
import { RouteSummary } from '../ride/RouteSummary';

/** A booking that ended with no ride, and the two ways on. Unless given other words, it speaks of a search. */
export function SearchOver({ booking, heading, title, text }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const searchAgain = useSearchAgain();
  const ending = booking.status === 'cancelled' ? 'cancelled' : 'timedOut';

  function bookLater() {
    const draft = useDraftStore.getState();
    draft.takeUp(booking);
    draft.setMode('later');
    navigation.popTo(setupScreenFor(booking.tripType));
  }

  return (
    <Screen
      title={heading ?? t('offers.title')}
      footer={
        <>
          <BookingRefusal action={searchAgain} />
          <Button
            title={t('common.searchAgain')}
            busy={searchAgain.busy}
            disabledReason={!online && t('common.needsNetwork')}
            onPress={() => searchAgain.run(booking)}
          />
          <Button
            variant="secondary"
            title={t('common.bookLater')}
            disabled={!online || searchAgain.busy}
            onPress={bookLater}
          />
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
