import { PROBLEM_KINDS } from '@citycab/core/kinds.js';
import { LIMITS } from '@citycab/core/limits.js';
import { FormikProvider } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { DiscardGuard } from '../../components/account/DiscardGuard';
import { ActionScreen } from '../../components/common/ActionScreen';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { FormField } from '../../components/common/FormField';
import { RefusalNotice } from '../../components/common/RefusalNotice';
import { Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { useSavingForm } from '../../hooks/useSavingForm';
import { reportProblem } from '../../store/resources/trips';
import { typedText } from '../../utils/formRules';

// That a trip is over is said on Tracking.
const KINDS = PROBLEM_KINDS.filter((kind) => kind !== 'trip_over');
const RULES = object({ text: typedText(LIMITS.problemText, 'problem.textMissing') });

export function ReportProblemScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const { form, save } = useSavingForm({
    initialValues: { kind: null, text: '' },
    rules: RULES,
    change: reportProblem,
    subject: bookingId,
    toVariables: (values) => ({ bookingId, ...values }),
  });
  // In an effect, so that the guard has already stood down.
  useEffect(() => {
    if (save.result) navigation.goBack();
  }, [save.result, navigation]);
  const { kind, text } = form.values;

  const actions = (
    <>
      <RefusalNotice error={save.error} />
      <Button
        title={t('problem.send')}
        busy={save.busy}
        disabledReason={kind ? undefined : t('problem.kindMissing')}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <ActionScreen title={t('problem.title')} actions={actions}>
      <FormikProvider value={form}>
        <Section title={t('problem.about')}>
          <Row wrap role="radiogroup" aria-label={t('problem.about')}>
            {KINDS.map((each) => (
              <Chip
                key={each}
                label={t(`problem.kind.${each}`)}
                selected={each === kind}
                onPress={() => form.setFieldValue('kind', each)}
              />
            ))}
          </Row>
          <FormField multiline name="text" label={t('problem.text')} hint={t('problem.hint')} />
        </Section>
        {text.trim() !== '' && !save.busy && <DiscardGuard />}
      </FormikProvider>
    </ActionScreen>
  );
}
