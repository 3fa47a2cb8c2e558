import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { refusalText } from '../../i18n/refusalText';
import { useChange } from '../../store/changes';
import { startAutoAccept, stopAutoAccept } from '../../store/resources/autoAccept';
import { formatMoney } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { RefusalNotice } from '../common/RefusalNotice';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

function describeTerms({ maxFare, maxEtaMin, choices }, t) {
  return [
    t('autoAccept.limits', { fare: formatMoney(maxFare), minutes: maxEtaMin }),
    choices.paymentMethod && t(`paymentMethod.${choices.paymentMethod}`),
    choices.promoCode,
    choices.isBusiness && t('autoAccept.business'),
    choices.passenger?.name,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The way to "Book for me", and once that is on, its terms and the way to turn it off. */
export const AutoAcceptBar = memo(function AutoAcceptBar({ booking: { id, autoAccept, autoAcceptRefusal } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const start = useChange(startAutoAccept, { subject: id });
  const stop = useChange(stopAutoAccept, { subject: id });

  function open() {
    stop.reset();
    navigation.navigate('BookForMe', { bookingId: id });
  }

  if (start.unknown || stop.unknown) return <Notice tone="warning" text={t('autoAccept.unknown')} />;
  if (!autoAccept) {
    const reason = autoAcceptRefusal && refusalText({ code: autoAcceptRefusal, message: '' });
    return (
      <>
        {autoAcceptRefusal && <Notice tone="warning" text={t('autoAccept.turnedOff', { reason })} />}
        <Button compact variant="secondary" icon={Zap} title={t('autoAccept.title')} busy={start.busy} onPress={open} />
      </>
    );
  }

  return (
    <>
      <RefusalNotice error={stop.error} />
      <Row wrap style={styles.on}>
        <Touchable disabled={stop.busy} onPress={open} style={styles.terms}>
          <AppText variant="strong" color={colors.successText}>
            {t('autoAccept.on')}
          </AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {describeTerms(autoAccept, t)}
          </AppText>
        </Touchable>
        <Button
          compact
          variant="secondary"
          title={t('autoAccept.stop')}
          busy={stop.busy}
          onPress={() => stop.run(id)}
        />
      </Row>
    </>
  );
});

const styles = StyleSheet.create({
  on: { justifyContent: 'flex-end', rowGap: space.xs },
  terms: { flexGrow: 1, flexShrink: 1, flexBasis: 150, justifyContent: 'center' },
});
