import { parseEmail } from '@citycab/core/email.js';
import { gstinChecksOut, parseGstin } from '@citycab/core/gstin.js';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/account/DiscardGuard';
import { EmailField } from '../../components/account/EmailField';
import { RemoveBusiness } from '../../components/account/RemoveBusiness';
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

const valuesOf = (profile) => ({
  company: profile?.company ?? '',
  gstin: profile?.gstin ?? '',
  address: profile?.address ?? '',
  billingEmail: profile?.billingEmail ?? '',
});

const tidied = ({ company, gstin, address, billingEmail }) => ({
  company: company.trim(),
  gstin: parseGstin(gstin),
  address: address.trim(),
  billingEmail: parseEmail(billingEmail),
});

function BusinessForm({ profile }) {
  const { t } = useTranslation();
  const { form, save } = useSavingForm({
    initialValues: valuesOf(profile),
    rules: businessRules,
    change: saveBusinessProfile,
    toVariables: tidied,
  });
  const [wasRemoved, setRemoved] = useState(false);
  function onRemoved() {
    save.reset();
    form.resetForm({ values: valuesOf(null) });
    setRemoved(true);
  }

  const typedGstin = parseGstin(form.values.gstin);

  return (
    <FormikProvider value={form}>
      <Screen title={t('business.title')} footer={<SaveForm save={save} savedText={t('business.saved')} />}>
        {wasRemoved && !profile && <Notice tone="success" text={t('business.removed')} />}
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
        <FormField name="address" label={t('business.address')} hint={t('business.addressHint')} multiline />
        <EmailField name="billingEmail" label={t('business.billingEmail')} onSubmitEditing={form.submitForm} />
        <RemoveBusiness profile={profile} onRemoved={onRemoved} />
      </Screen>
      <DiscardGuard />
    </FormikProvider>
  );
}

export function BusinessProfileScreen() {
  const { t } = useTranslation();
  const query = useBusinessProfile();

  if (query.data !== undefined) return <BusinessForm profile={query.data} />;
  return (
    <Screen title={t('business.title')}>
      <QueryState query={query} />
    </Screen>
  );
}
