import { parseEmail } from '@citycab/core/email.js';
import { gstinChecksOut, parseGstin } from '@citycab/core/gstin.js';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/account/DiscardGuard';
import { EmailField } from '../../components/account/EmailField';
import { SaveForm } from '../../components/account/SaveForm';
import { AppText } from '../../components/common/AppText';
import { FormField } from '../../components/common/FormField';
import { Notice } from '../../components/common/Notice';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { colors } from '../../constants/colors';
import { useSavingForm } from '../../hooks/useSavingForm';
import { saveBusinessProfile, useBusinessProfile } from '../../store/resources/account';
import { businessRules } from '../../utils/formRules';

const NO_PROFILE = { company: '', gstin: '', billingEmail: '' };

const tidied = ({ company, gstin, billingEmail }) => ({
  company: company.trim(),
  gstin: parseGstin(gstin),
  billingEmail: parseEmail(billingEmail),
});

function BusinessForm({ profile: { company, gstin, billingEmail } }) {
  const { t } = useTranslation();
  const { form, save } = useSavingForm({
    initialValues: { company, gstin, billingEmail },
    rules: businessRules,
    change: saveBusinessProfile,
    toVariables: tidied,
  });
  const typedGstin = parseGstin(form.values.gstin);

  return (
    <FormikProvider value={form}>
      <Screen title={t('business.title')} footer={<SaveForm save={save} savedText={t('business.saved')} />}>
        <AppText color={colors.textMuted}>{t('business.explanation')}</AppText>
        <FormField name="company" label={t('business.company')} autoComplete="organization" autoCapitalize="words" />
        <FormField
          name="gstin"
          label={t('business.gstin')}
          hint={t('business.gstinHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        {typedGstin && !gstinChecksOut(typedGstin) && <Notice tone="warning" text={t('business.gstinMistyped')} />}
        <EmailField name="billingEmail" label={t('business.billingEmail')} onSubmitEditing={form.submitForm} />
      </Screen>
      <DiscardGuard />
    </FormikProvider>
  );
}

export function BusinessProfileScreen() {
  const { t } = useTranslation();
  const query = useBusinessProfile();

  if (query.data !== undefined) return <BusinessForm profile={query.data ?? NO_PROFILE} />;
  return (
    <Screen title={t('business.title')}>
      <QueryState query={query} />
    </Screen>
  );
}
