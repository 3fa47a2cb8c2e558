import { LIMITS } from '@citycab/core/limits.js';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactForm } from '../../components/account/ContactForm';
import { SavedContact } from '../../components/account/SavedContact';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { colors } from '../../constants/colors';
import { useEmergencyContacts } from '../../store/resources/safety';

const SLOTS = Array.from({ length: LIMITS.contacts }, (_, index) => index + 1);

function Slot({ slot, contacts, editedSlot, onEdit }) {
  const { t } = useTranslation();
  const contact = contacts.find((saved) => saved.slot === slot);
  const disabled = editedSlot !== null;

  if (editedSlot === slot) {
    const otherPhones = contacts.filter((other) => other !== contact).map(({ phone }) => phone);
    return <ContactForm slot={slot} contact={contact} otherPhones={otherPhones} onDone={() => onEdit(null)} />;
  }
  if (contact) return <SavedContact contact={contact} disabled={disabled} onEdit={() => onEdit(slot)} />;
  return (
    <ListRow
      icon={UserRoundPlus}
      title={t('contacts.add', { slot })}
      disabled={disabled}
      onPress={() => onEdit(slot)}
    />
  );
}

export function EmergencyContactsScreen() {
  const { t } = useTranslation();
  const query = useEmergencyContacts();
  const [editedSlot, setEditedSlot] = useState(null);

  return (
    <Screen title={t('contacts.title')}>
      <AppText color={colors.textMuted}>{t('contacts.explanation')}</AppText>
      <QueryState query={query}>
        {(contacts) =>
          SLOTS.map((slot) => (
            <Card key={slot}>
              <Slot slot={slot} contacts={contacts} editedSlot={editedSlot} onEdit={setEditedSlot} />
            </Card>
          ))
        }
      </QueryState>
    </Screen>
  );
}
