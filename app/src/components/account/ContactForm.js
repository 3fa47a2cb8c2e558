import { formatPhone, parsePhone } from '@citycab/core/phone.js';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { useSavingForm } from '../../hooks/useSavingForm';
import { saveContact } from '../../store/resources/safety';
import { useSessionStore } from '../../store/sessionStore';
import { contactRules } from '../../utils/formRules';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { DiscardGuard } from './DiscardGuard';
import { PhoneField } from './PhoneField';
import { SaveForm } from './SaveForm';

export function ContactForm({ slot, contact, otherPhones, onDone }) {
  const { t } = useTranslation();
  const ownPhone = useSessionStore((state) => state.user?.phone);
  const { form, save } = useSavingForm({
    initialValues: { name: contact?.name ?? '', phone: contact ? formatPhone(contact.phone).replace('+91 ', '') : '' },
    rules: contactRules({ ownPhone, otherPhones }),
    change: saveContact,
    subject: slot,
    toVariables: ({ name, phone }) => ({ slot, name: name.trim(), phone: parsePhone(phone) }),
    onSaved: () => onDone(),
  });

  return (
    <FormikProvider value={form}>
      <FormField name="name" label={t('contacts.name')} autoCapitalize="words" autoComplete="off" autoFocus />
      <PhoneField name="phone" label={t('signIn.phone')} autoComplete="off" onSubmitEditing={form.submitForm} />
      <SaveForm save={save} />
      <Button compact variant="ghost" title={t('common.cancel')} disabled={save.busy} onPress={onDone} />
      <DiscardGuard />
    </FormikProvider>
  );
}
