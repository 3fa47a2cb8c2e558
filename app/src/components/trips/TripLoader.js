import { useRoute } from '@react-navigation/native';
import { useTrip } from '../../store/resources/trips';
import { QueryState } from '../common/QueryState';
import { Screen } from '../common/Screen';
import { DetachedTrip } from '../tagging/DetachedTrip';

/**
 * Gives `children(booking)` the trip that the screen was opened for; until then, it is the screen.
 * With `completed`, a copy from before the trip ended does not count.
 */
export function TripLoader({ title, completed, children }) {
  const query = useTrip(useRoute().params.bookingId);
  if (query.detached) return <DetachedTrip title={title} reason={query.detached} />;
  if (query.data && (!completed || query.data.status === 'completed')) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={{ ...query, data: undefined }} />
    </Screen>
  );
}
