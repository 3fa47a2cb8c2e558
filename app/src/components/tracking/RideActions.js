import { canCancel } from '@citycab/core/bookingStates.js';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShareRide } from '../../hooks/useShareRide';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { NotMyRide } from '../tagging/NotMyRide';
import { ChangeRouteButton } from '../trips/ChangeRouteButton';

export function RideActions({ booking, cancelling }) {
  const { t } = useTranslation();
  const { share, state } = useShareRide(booking);
  const look = { compact: true, variant: 'secondary', style: styles.action };

  return (
    <>
      <Row wrap>
        <Button {...look} icon={Share2} title={t('tracking.share')} busy={state === 'busy'} onPress={share} />
        {canCancel(booking.status) && (
          <Button
            {...look}
            icon={X}
            title={t('tracking.cancel')}
            busy={cancelling.cancel.unknown}
            onPress={cancelling.ask}
          />
        )}
        <ChangeRouteButton booking={booking} style={styles.action} />
      </Row>
      <NotMyRide booking={booking} />
      {state === 'copied' && <Notice tone="success" text={t('tracking.copied')} />}
      {state === 'failed' && <Notice tone="danger" text={t('tracking.notShared')} />}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
