import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { RefusalNotice } from '../common/RefusalNotice';

/** A form's main button, under what became of its last save. */
export function SaveForm({ save, title, savedText, errorAction }) {
  const { t } = useTranslation();
  const { dirty, submitForm } = useFormikContext();

  return (
    <>
      <RefusalNotice error={save.error} action={errorAction} />
      {savedText && save.result && !dirty ? <Notice tone="success" text={savedText} /> : null}
      <Button title={title ?? t('common.save')} busy={save.busy} onPress={submitForm} />
    </>
  );
}
