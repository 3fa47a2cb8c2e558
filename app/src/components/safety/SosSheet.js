import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { useAfterClose } from '../../hooks/useAfterClose';
import { useDialer } from '../../hooks/useDialer';
import { useSos } from '../../hooks/useSos';
import { useBooking } from '../../store/resources/bookings';
import { useEmergencyContacts } from '../../store/resources/safety';
import { closeSos, useSosStore } from '../../store/sosStore';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { OperatorStatus } from './OperatorStatus';
import { SosAlert } from './SosAlert';

function SosActions({ openedOn, onAddContacts }) {
  const { t } = useTranslation();
  const booking = useBooking(openedOn.id).data ?? openedOn;
  const contacts = useEmergencyContacts({ keptCurrent: true }).data;
  const { alert, outcome, hotline } = useSos(booking);
  const dialer = useDialer();
  const hasContacts = contacts?.length > 0;

  const police = (
    <>
      <Button
        variant={hasContacts ? 'secondary' : 'danger'}
        icon={Phone}
        title={t('sos.callPolice', { hotline })}
        onPress={() => dialer.call(hotline)}
      />
      {dialer.problem && <Notice tone="danger" text={dialer.problem} />}
    </>
  );

  if (hasContacts) {
    return (
      <SosAlert contacts={contacts} outcome={outcome} onAlert={alert} onCall={dialer.call}>
        {police}
        <OperatorStatus booking={booking} />
      </SosAlert>
    );
  }
  return (
    <>
      {police}
      <Button variant="secondary" icon={Siren} title={t('sos.alertOperator')} onPress={() => alert([])} />
      <OperatorStatus booking={booking} />
      <Button variant="secondary" icon={UserRoundPlus} title={t('sos.addContacts')} onPress={onAddContacts} />
      {/* Last, because this is where a repeated tap on SOS lands. */}
      <Notice tone="warning" text={contacts ? t('sos.noContacts') : t('sos.contactsNotLoaded')} />
    </>
  );
}

/** Mounted for the whole session, which also puts the contacts on the phone long before they are needed. */
export function SosSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { booking, isOpen } = useSosStore();
  useEmergencyContacts();
  const { closeThen, onClosed } = useAfterClose(closeSos);

  return (
    <Sheet ignoresBackdrop visible={isOpen} title={t('sos.title')} onClose={closeSos} onClosed={onClosed}>
      {booking && (
        <SosActions
          openedOn={booking}
          onAddContacts={() => closeThen(() => navigation.navigate('EmergencyContacts'))}
        />
      )}
    </Sheet>
  );
}
