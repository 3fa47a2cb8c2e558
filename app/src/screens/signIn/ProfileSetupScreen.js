import { FormikProvider } from 'formik';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Introduction } from '../../components/account/Introduction';
import { ProfileFields } from '../../components/account/ProfileFields';
import { SaveForm } from '../../components/account/SaveForm';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { useProfileForm } from '../../hooks/useProfileForm';
import { signOut } from '../../store/sessionStore';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { form, save } = useProfileForm();

  return (
    <FormikProvider value={form}>
      <Screen title={t('profile.setupTitle')} footer={<SaveForm save={save} title={t('common.continue')} />}>
        <Introduction icon={UserRound} title={t('profile.welcome')} text={t('profile.welcomeText')} />
        <ProfileFields />
        <Button compact variant="ghost" title={t('profile.otherNumber')} onPress={() => signOut()} />
      </Screen>
    </FormikProvider>
  );
}
