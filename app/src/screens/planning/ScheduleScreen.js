import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { QueryState } from '../../components/common/QueryState';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { CarArt } from '../../components/ride/CarArt';
import { RouteSummary } from '../../components/ride/RouteSummary';
import { DateTimeField } from '../../components/schedule/DateTimeField';
import { FareModePicker } from '../../components/schedule/FareModePicker';
import { PackagePrice } from '../../components/schedule/PackagePrice';
import { isReturnRefused, ReturnField } from '../../components/schedule/ReturnField';
import { useSchedule } from '../../hooks/useSchedule';
import { formatCityDateTime } from '../../utils/cityTime';

export function ScheduleScreen() {
  const { t } = useTranslation();
  const schedule = useSchedule();
  const { draft, city, quote, fare, startsAt, returnAt, isBookable, whyNot } = schedule;
  const [carClass] = draft.carClasses;

  return (
    <Screen
      title={t('schedule.title')}
      footer={<Button title={t('common.continue')} disabledReason={whyNot && t(whyNot)} onPress={schedule.proceed} />}
    >
      <Card>
        <AppText variant="title" aria-live="polite">
          {formatCityDateTime(startsAt, city)}
        </AppText>
        <DateTimeField
          label={t('schedule.pickupTime')}
          value={startsAt}
          range={schedule.range}
          city={city}
          hint={t('schedule.window', { city: city?.name })}
          error={!isBookable && t('refusal.SCHEDULE_OUT_OF_RANGE')}
          onChange={schedule.setStart}
        />
        {returnAt && <ReturnField {...{ returnAt, startsAt, city, quote }} />}
      </Card>
      {isBookable && !isReturnRefused(quote) && (
        <QueryState query={quote} skeleton={<Skeleton height={190} />}>
          {() =>
            fare &&
            (draft.tripType === 'rental' ? (
              <PackagePrice fare={fare} />
            ) : (
              <FareModePicker fare={fare} value={draft.fareMode} onChange={(fareMode) => draft.change({ fareMode })} />
            ))
          }
        </QueryState>
      )}
      <Card>
        {carClass && (
          <Row wrap>
            <CarArt carClass={carClass} width={72} />
            <AppText variant="strong">{`${t(`carClass.${carClass}`)} · ${t(`tripType.${draft.tripType}`)}`}</AppText>
          </Row>
        )}
        <RouteSummary trip={draft} />
      </Card>
    </Screen>
  );
}
