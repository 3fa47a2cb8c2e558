import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { Notice } from '../../components/common/Notice';
import { RefusalNotice } from '../../components/common/RefusalNotice';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { useAskFirst } from '../../hooks/useAskFirst';
import { useChange } from '../../store/changes';
import { deleteAccount } from '../../store/resources/account';
import { useOpenBookings } from '../../store/resources/bookings';
import { useSessionStore } from '../../store/sessionStore';

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const userId = useSessionStore(({ user }) => user?.id);
  const { upcoming } = useOpenBookings();
  const deletion = useChange(deleteAccount);
  const { ask, dialog } = useAskFirst(() => deletion.run(userId));
  const seeTrips = { title: t('menu.trips'), onPress: () => navigation.navigate('Trips') };

  const footer = (
    <>
      <RefusalNotice error={deletion.error} action={deletion.error?.code === 'ACCOUNT_IN_USE' ? seeTrips : undefined} />
      <Button variant="danger" title={t('deletion.action')} busy={deletion.busy} onPress={ask} />
    </>
  );

  return (
    <>
      <Screen title={t('deletion.title')} footer={footer}>
        {upcoming.length > 0 && <Notice tone="warning" text={t('deletion.upcoming', { count: upcoming.length })} />}
        <Section title={t('deletion.erasedTitle')}>
          <AppText>{t('deletion.erased')}</AppText>
        </Section>
        <Section title={t('deletion.keptTitle')}>
          <AppText>{t('deletion.kept')}</AppText>
        </Section>
      </Screen>
      <ConfirmDialog
        {...dialog}
        title={t('deletion.sureTitle')}
        text={t('deletion.sureText')}
        confirmTitle={t('deletion.confirm')}
        cancelTitle={t('deletion.keep')}
        danger
      />
    </>
  );
}
