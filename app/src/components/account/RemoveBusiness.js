import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAfterClose } from '../../hooks/useAfterClose';
import { useChange } from '../../store/changes';
import { removeBusinessProfile } from '../../store/resources/account';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { RefusalNotice } from '../common/RefusalNotice';

export function RemoveBusiness({ profile, onRemoved }) {
  const { t } = useTranslation();
  const remove = useChange(removeBusinessProfile, { onSuccess: onRemoved });
  const [isAsking, setAsking] = useState(false);
  const stay = () => setAsking(false);
  const { closeThen, onClosed } = useAfterClose(stay);
  if (!profile) return null;

  return (
    <>
      <RefusalNotice error={remove.error} />
      <Button compact variant="ghost" title={t('business.remove')} busy={remove.busy} onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={isAsking}
        title={t('business.removeTitle', { company: profile.company })}
        text={t('business.removeText')}
        confirmTitle={t('contacts.removeConfirm')}
        danger
        onConfirm={() => closeThen(() => remove.run())}
        onCancel={stay}
        onClosed={onClosed}
      />
    </>
  );
}
