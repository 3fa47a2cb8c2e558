import Phone from 'lucide-react-native/icons/phone';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { LegalLinks } from '../../components/account/LegalLinks';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { colors } from '../../constants/colors';
import { useDialer } from '../../hooks/useDialer';
import { useConfig } from '../../store/resources/service';

export function HelpScreen({ navigation }) {
  const { t } = useTranslation();
  const { name, address, helpline, grievanceOfficer } = useConfig().data?.company ?? {};
  const dialer = useDialer();

  return (
    <Screen title={t('help.title')}>
      <Card>
        {helpline && (
          <ListRow icon={Phone} title={t('help.call')} subtitle={helpline} onPress={() => dialer.call(helpline)} />
        )}
        {dialer.problem && <Notice tone="danger" text={dialer.problem} />}
        <ListRow
          icon={Route}
          title={t('help.tripProblem')}
          subtitle={t('help.tripProblemHow')}
          onPress={() => navigation.navigate('Trips')}
        />
      </Card>
      {grievanceOfficer && (
        <Section title={t('help.grievanceOfficer')}>
          <AppText selectable>{grievanceOfficer}</AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {t('help.grievanceWhen')}
          </AppText>
        </Section>
      )}
      {name && (
        <AppText variant="caption" color={colors.textMuted} center selectable>
          {[t('help.runBy', { name }), address].filter(Boolean).join('\n')}
        </AppText>
      )}
      <LegalLinks />
    </Screen>
  );
}
