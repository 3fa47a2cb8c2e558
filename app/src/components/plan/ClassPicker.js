import { CAR_CLASSES } from '@citycab/core/carClasses.js';
import { fareOfClass } from '@citycab/core/fares.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { Skeleton } from '../common/Skeleton';
import { ClassCard } from './ClassCard';
import { FareDetails } from './FareDetails';
import { FareTerms } from './FareTerms';
import { ModeRow } from './ModeRow';
import { PickupNote } from './PickupNote';
import { QuoteRefusal } from './QuoteRefusal';

/** The class cards of a `plan` (useTripPlan), or their wait, or why there are none. */
export function ClassPicker({ plan: { draft, city, quote, carClasses, toggleClass } }) {
  const { t } = useTranslation();
  // The class outlasts `open`, so that the sheet is not empty while it slides away.
  const [details, setDetails] = useState({ open: false, carClass: null });

  if (quote.error && !quote.isFetching) return <QuoteRefusal error={quote.error} onRetry={quote.refetch} />;
  if (!draft.pickup) return null;
  if (!quote.data) {
    return (
      <>
        <ModeRow draft={draft} />
        <View role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
          {(city?.carClasses?.[draft.tripType] ?? CAR_CLASSES).map((carClass) => (
            <Skeleton key={carClass} height={68} />
          ))}
        </View>
      </>
    );
  }

  const single = draft.mode === 'later';
  const dearest = Math.max(...quote.data.fares.map(({ estimate }) => estimate));
  const tariffs = quote.data.fares.map(({ tariff }) => tariff);
  const awaitsTime = single && tariffs.some(({ perMin, days }) => perMin > 0 || days);
  const detailed = fareOfClass(quote.data, details.carClass);
  return (
    <>
      <ModeRow draft={draft} />
      <View role={single ? 'radiogroup' : 'group'} aria-label={t(`plan.classes.${draft.mode}`)} style={styles.cards}>
        {quote.data.fares.map((fare) => (
          <ClassCard
            key={fare.carClass}
            fare={fare}
            dearest={dearest}
            single={single}
            selected={carClasses.includes(fare.carClass)}
            onPress={() => toggleClass(fare.carClass)}
            onDetails={() => setDetails({ open: true, carClass: fare.carClass })}
          />
        ))}
      </View>
      <View>
        <FareTerms trip={draft} route={quote.data} tariffs={tariffs} />
        {awaitsTime && (
          <AppText variant="caption" color={colors.textMuted}>
            {t('plan.followsTime')}
          </AppText>
        )}
      </View>
      <PickupNote route={quote.data} />
      {detailed && (
        <Sheet
          visible={details.open}
          onClose={() => setDetails({ ...details, open: false })}
          title={t('plan.fareDetails', { carClass: t(`carClass.${detailed.carClass}`) })}
        >
          <FareDetails fare={detailed} quote={quote.data} draft={draft} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.sm } });
