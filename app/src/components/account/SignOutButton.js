import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAfterClose } from '../../hooks/useAfterClose';
import { useOpenBookings } from '../../store/resources/bookings';
import { signOut } from '../../store/sessionStore';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function SignOutButton() {
  const { t } = useTranslation();
  const { live } = useOpenBookings();
  const [isAsking, setAsking] = useState(false);
  const stay = () => setAsking(false);
  const { closeThen, onClosed } = useAfterClose(stay);

  return (
    <>
      <Button compact variant="ghost" icon={LogOut} title={t('profile.signOut')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={isAsking}
        title={t('profile.signOutTitle')}
        text={live ? t('profile.signOutDuringRide') : t('profile.signOutText')}
        confirmTitle={t('profile.signOutConfirm')}
        danger
        onConfirm={() => closeThen(signOut)}
        onCancel={stay}
        onClosed={onClosed}
      />
    </>
  );
}
