import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { useHasPassed } from '../../hooks/clock';
import { useOnline } from '../../store/connectionStore';
import { useCity } from '../../store/resources/service';
import { formatMoney } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { RefusalNotice } from '../common/RefusalNotice';
import { PulsingRings } from './PulsingRings';

const PATIENCE_MS = 12_000;

/** An empty list: who has been asked, and the other classes, whether they have offers or have yet to be asked. */
export function AwaitingOffers({ booking, carClass, tallies, onShowClass, widen }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { carClasses, driversAsked } = booking;
  const waitedLong = useHasPassed(Date.parse(booking.createdAt) + PATIENCE_MS);
  const withOffers = carClasses.filter((name) => tallies[name].count > 0);
  const sold = useCity(booking.cityId)?.carClasses?.[booking.tripType] ?? [];
  const mayWiden = sold.some((name) => !carClasses.includes(name)) && (waitedLong || driversAsked === 0);

  return (
    <View style={styles.waiting}>
      <PulsingRings carClass={carClass === 'all' ? carClasses[0] : carClass} />
      <AppText variant="heading" role="heading" center>
        {carClass === 'all' ? t('offers.waiting') : t('offers.noneInClass', { carClass: t(`carClass.${carClass}`) })}
      </AppText>
      <AppText color={colors.textMuted} center style={styles.text}>
        {withOffers.length > 0
          ? t('offers.othersHave')
          : t(driversAsked > 0 ? 'offers.askedNearby' : 'offers.nobodyNear', { count: driversAsked })}
      </AppText>
      {withOffers.map((name) => (
        <Button
          key={name}
          compact
          variant="secondary"
          title={`${t(`carClass.${name}`)}: ${t('offers.countFrom', { count: tallies[name].count, fare: formatMoney(tallies[name].lowestFare) })}`}
          onPress={() => onShowClass(name)}
        />
      ))}
      <RefusalNotice error={widen.error} />
      {withOffers.length === 0 && mayWiden && (
        <Button
          compact
          variant="secondary"
          title={t('offers.askAll')}
          busy={widen.busy}
          disabledReason={!online && t('common.needsNetwork')}
          onPress={() => widen.run(booking)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingHorizontal: space.xxl, paddingBottom: 64 },
  text: { marginBottom: space.sm },
});
