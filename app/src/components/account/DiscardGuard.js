import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAfterClose } from '../../hooks/useAfterClose';
import { ConfirmDialog } from '../common/ConfirmDialog';

/** Asks before the rider leaves a form with unsaved text. */
export function DiscardGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  const stay = () => setLeaving(null);
  const { closeThen, onClosed } = useAfterClose(stay);
  usePreventRemove(useFormikContext().dirty, ({ data }) => setLeaving(data.action));

  return (
    <ConfirmDialog
      visible={leaving !== null}
      title={t('form.discardTitle')}
      confirmTitle={t('form.discard')}
      cancelTitle={t('form.keepEditing')}
      danger
      onConfirm={() => closeThen(() => navigation.dispatch(leaving))}
      onCancel={stay}
      onClosed={onClosed}
    />
  );
}
