import { useTranslation } from 'react-i18next';
import { useAskFirst } from '../../hooks/useAskFirst';
import { useChange } from '../../store/changes';
import { removeBusinessProfile } from '../../store/resources/account';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { RefusalNotice } from '../common/RefusalNotice';

export function RemoveBusiness({ profile, onRemoved }) {
  const { t } = useTranslation();
  const remove = useChange(removeBusinessProfile, { onSuccess: onRemoved });
  const { ask, dialog } = useAskFirst(() => remove.run());
  if (!profile) return null;

  return (
    <>
      <RefusalNotice error={remove.error} />
      <Button compact variant="ghost" title={t('business.remove')} busy={remove.busy} onPress={ask} />
      <ConfirmDialog
        {...dialog}
        title={t('business.removeTitle', { company: profile.company })}
        text={t('business.removeText')}
        confirmTitle={t('contacts.removeConfirm')}
        danger
      />
    </>
  );
}
