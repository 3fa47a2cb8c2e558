import { formatPhone, parsePhone } from '@citycab/core/phone.js';
import { FormikProvider, useFormik } from 'formik';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { useSessionStore } from '../../store/sessionStore';
import { contactRules } from '../../utils/formRules';
import { PhoneField } from '../account/PhoneField';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

function PassengerForm({ passenger, onDone }) {
  const { t } = useTranslation();
  const ownPhone = useSessionStore((state) => state.user?.phone);
  const form = useFormik({
    initialValues: { name: passenger?.name ?? '', phone: passenger?.phone.replace('+91', '') ?? '' },
    validationSchema: contactRules({ ownPhone, otherPhones: [] }),
    onSubmit: ({ name, phone }) => onDone({ name: name.trim(), phone: parsePhone(phone) }),
  });

  return (
    <FormikProvider value={form}>
      <AppText color={colors.textMuted}>{t('confirm.passenger.how')}</AppText>
      <FormField name="name" label={t('confirm.passenger.name')} autoCapitalize="words" autoComplete="off" />
      <PhoneField
        name="phone"
        label={t('confirm.passenger.phone')}
        autoComplete="off"
        onSubmitEditing={form.submitForm}
      />
      <Button title={t('common.done')} onPress={form.submitForm} />
      {passenger && <Button variant="ghost" title={t('confirm.passenger.myself')} onPress={() => onDone(null)} />}
    </FormikProvider>
  );
}

/** Who rides: the rider, or `value`, `{name, phone}`. */
export function PassengerRow({ value, onChange, disabled }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  function finish(passenger) {
    onChange(passenger);
    setOpen(false);
  }

  return (
    <>
      <ListRow
        icon={UserRound}
        title={value ? t('confirm.passenger.for', { name: value.name }) : t('confirm.passenger.other')}
        subtitle={value && formatPhone(value.phone)}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <Sheet ignoresBackdrop visible={isOpen} title={t('confirm.passenger.title')} onClose={() => setOpen(false)}>
        <PassengerForm passenger={value} onDone={finish} />
      </Sheet>
    </>
  );
}
