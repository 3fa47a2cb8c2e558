import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useAskFirst } from '../../hooks/useAskFirst';
import { useOpenBookings } from '../../store/resources/bookings';
import { signOut } from '../../store/sessionStore';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function SignOutButton() {
  const { t } = useTranslation();
  const { live } = useOpenBookings();
  const { ask, dialog } = useAskFirst(signOut);

  return (
    <>
      <Button compact variant="ghost" icon={LogOut} title={t('profile.signOut')} onPress={ask} />
      <ConfirmDialog
        {...dialog}
        title={t('profile.signOutTitle')}
        text={live ? t('profile.signOutDuringRide') : t('profile.signOutText')}
        confirmTitle={t('profile.signOutConfirm')}
        danger
      />
    </>
  );
}
