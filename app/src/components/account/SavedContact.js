import { formatPhone } from '@citycab/core/phone.js';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChange } from '../../store/changes';
import { removeContact } from '../../store/resources/safety';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';

export function SavedContact({ contact: { slot, name, phone }, disabled, onEdit }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const remove = useChange(removeContact, { subject: slot });

  function askToRemove() {
    remove.reset();
    setAsking(true);
  }

  return (
    <>
      <ListRow icon={UserRound} title={name} subtitle={formatPhone(phone)} />
      <Row wrap>
        <Button
          compact
          variant="secondary"
          title={t('common.edit')}
          label={t('contacts.edit', { name })}
          disabled={disabled}
          onPress={onEdit}
        />
        <Button
          compact
          variant="ghost"
          title={t('common.remove')}
          label={t('contacts.remove', { name })}
          disabled={disabled}
          onPress={askToRemove}
        />
      </Row>
      <ConfirmDialog
        visible={isAsking}
        title={t('contacts.removeTitle', { name })}
        text={t('contacts.removeText')}
        confirmTitle={t('contacts.removeConfirm')}
        danger
        busy={remove.busy}
        error={remove.error}
        onConfirm={() => remove.run(slot)}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
