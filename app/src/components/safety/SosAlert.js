import { formatPhone } from '@citycab/core/phone.js';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/colors';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';

const TONES = { unknown: 'info', sent: 'success', cancelled: 'warning', failed: 'danger' };

/** Send alert, then `children`, then each contact alone: some composers keep only one of two numbers. */
export function SosAlert({ contacts, outcome, onAlert, onCall, children }) {
  const { t } = useTranslation();

  return (
    <>
      <Button variant="danger" icon={Siren} title={t('sos.sendAlert')} onPress={() => onAlert(contacts)} />
      {children}
      {outcome ? (
        <Notice tone={TONES[outcome]} text={t(`sos.outcome.${outcome}`)} />
      ) : (
        <AppText variant="caption" color={colors.textMuted}>
          {t('sos.explanation')}
        </AppText>
      )}
      <View>
        {contacts.map((contact) => (
          <ListRow
            key={contact.slot}
            title={contact.name}
            subtitle={formatPhone(contact.phone)}
            right={
              <Row gap={0}>
                <IconButton
                  icon={MessageSquare}
                  color={colors.primary}
                  label={t('sos.textAlone', { name: contact.name })}
                  onPress={() => onAlert([contact])}
                />
                <IconButton
                  icon={Phone}
                  color={colors.primary}
                  label={t('sos.callContact', { name: contact.name })}
                  onPress={() => onCall(contact.phone)}
                />
              </Row>
            }
          />
        ))}
      </View>
    </>
  );
}
