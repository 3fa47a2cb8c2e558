import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { FormField } from '../common/FormField';
import { EmailField } from './EmailField';

export function ProfileFields() {
  const { t } = useTranslation();
  const { submitForm } = useFormikContext();

  return (
    <>
      <FormField name="name" label={t('profile.name')} autoComplete="name" autoCapitalize="words" />
      <EmailField name="email" label={t('profile.email')} hint={t('profile.emailHint')} onSubmitEditing={submitForm} />
    </>
  );
}
