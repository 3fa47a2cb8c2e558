import { formatPlate, parsePlate } from '@citycab/core/plate.js';
import { FormikProvider, useFormik } from 'formik';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { colors } from '../../constants/colors';
import { useOnline } from '../../store/connectionStore';
import { usePaymentMethods } from '../../store/resources/payments';
import { useDemoCab } from '../../store/resources/service';
import { readBy } from '../../utils/formRules';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FormField } from '../common/FormField';
import { Notice } from '../common/Notice';
import { RefusalNotice } from '../common/RefusalNotice';
import { Section } from '../common/Section';
import { ScanSheet } from '../scanner/ScanSheet';

const RULES = object({ plate: readBy(parsePlate, 'refusal.INVALID_PLATE') });
const STICKER = /^\s*citycab:/;
// A UPI link, or the start of a Bharat QR. Both hang in the same cabs as the sticker.
const PAYMENT_CODE = /^\s*(upi:|000201)/i;

/** The two ways to name a cab. `tag` is the action that takes `{qr}` or `{plate}`. */
export function TagForm({ tag, walletId }) {
  const { t } = useTranslation();
  const disabled = !useOnline() || tag.busy;
  const takesWallets = usePaymentMethods().includes('wallet');
  const demoCab = useDemoCab();
  const [isScanning, setScanning] = useState(false);
  const [way, setWay] = useState(null);

  function submit(by, value) {
    setWay(by);
    return tag.run({ [by]: value, walletId });
  }

  function scanned(code) {
    if (STICKER.test(code)) return submit('qr', code);
    setWay(PAYMENT_CODE.test(code) ? 'paymentCode' : 'otherCode');
  }

  const form = useFormik({
    initialValues: { plate: '' },
    validationSchema: RULES,
    onSubmit: ({ plate }) => submit('plate', parsePlate(plate)),
  });
  const refusalOf = (by) => way === by && <RefusalNotice error={tag.error} onRetry={tag.retry} />;

  return (
    <>
      <Section title={t('tagRide.heading')}>
        <AppText color={colors.textMuted}>{t(takesWallets ? 'tagRide.intro' : 'tagRide.introCashOnly')}</AppText>
        {refusalOf('qr')}
        {way?.endsWith('Code') && <Notice tone="danger" text={t(`tagRide.wrong.${way}`)} />}
        <Button
          icon={ScanLine}
          title={t('tagRide.scan')}
          busy={tag.busy && way === 'qr'}
          disabled={disabled}
          onPress={() => setScanning(true)}
        />
      </Section>
      <Card>
        <FormikProvider value={form}>
          <FormField
            name="plate"
            label={t('tagRide.plate')}
            hint={demoCab && t('tagRide.demoPlate', { plate: formatPlate(demoCab.plate) })}
            placeholder="MH 01 AB 1234"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={form.submitForm}
          />
        </FormikProvider>
        {refusalOf('plate')}
        <Button
          variant="secondary"
          title={t('tagRide.submit')}
          busy={tag.busy && way === 'plate'}
          disabled={disabled}
          onPress={form.submitForm}
        />
      </Card>
      <ScanSheet
        visible={isScanning}
        title={t('tagRide.scan')}
        text={t('tagRide.scanHow')}
        demo={{ code: 'tagQr' }}
        onClose={() => setScanning(false)}
        onCode={scanned}
      />
    </>
  );
}
