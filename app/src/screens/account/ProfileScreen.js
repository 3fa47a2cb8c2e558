import { formatPhone } from '@citycab/core/phone.js';
import { FormikProvider } from 'formik';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/account/DiscardGuard';
import { ProfileFields } from '../../components/account/ProfileFields';
import { SaveForm } from '../../components/account/SaveForm';
import { SignOutButton } from '../../components/account/SignOutButton';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { useProfileForm } from '../../hooks/useProfileForm';
import { useSessionStore } from '../../store/sessionStore';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const phone = useSessionStore((state) => state.user?.phone);
  const { form, save } = useProfileForm();

  return (
    <FormikProvider value={form}>
      <Screen title={t('profile.title')} footer={<SaveForm save={save} savedText={t('profile.saved')} />}>
        {phone && <ListRow icon={Smartphone} title={formatPhone(phone)} subtitle={t('profile.phoneHint')} />}
        <ProfileFields />
        <SignOutButton />
        <Button
          compact
          variant="ghost"
          icon={Trash}
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Screen>
      <DiscardGuard />
    </FormikProvider>
  );
}
