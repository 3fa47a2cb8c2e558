import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';
import { SwitchRow } from '../common/SwitchRow';

export function BusinessSwitch({ value, profile, payer, onChange, disabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SwitchRow
        icon={Briefcase}
        title={t('confirm.forBusiness')}
        subtitle={profile && value && payer === 'rider' ? t('confirm.youPayForBusiness', profile) : profile?.company}
        {...{ value, onChange, disabled }}
      />
      {value && profile === null && (
        <Notice
          tone="warning"
          text={t('confirm.noBusinessProfile')}
          action={{ title: t('confirm.addProfile'), onPress: () => navigation.navigate('BusinessProfile') }}
        />
      )}
    </>
  );
}
