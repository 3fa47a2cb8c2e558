import { parseEmail } from '@citycab/core/email.js';
import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { readBy } from '../../utils/formRules';
import { EmailField } from '../account/EmailField';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

const RULES = object({ email: readBy(parseEmail, 'refusal.INVALID_EMAIL') });

/** Asks for an e-mail address, or for a correction to one. What was typed is still there if it is opened again. */
export function ReceiptEmailSheet({ visible, email: known = '', onClose, onSubmit }) {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: { email: known },
    enableReinitialize: true,
    validationSchema: RULES,
    onSubmit({ email }) {
      onClose();
      return onSubmit(parseEmail(email));
    },
  });

  return (
    <Sheet visible={visible} title={t('receipt.sheetTitle')} onClose={onClose}>
      <FormikProvider value={form}>
        <EmailField
          name="email"
          label={t('receipt.email')}
          hint={t('receipt.emailHint')}
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
      <Button title={t('receipt.send')} onPress={form.submitForm} />
    </Sheet>
  );
}
