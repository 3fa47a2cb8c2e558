import { useRoute } from '@react-navigation/native';
import { useTrip } from '../../hooks/useTrip';
import { QueryState } from '../common/QueryState';
import { Screen } from '../common/Screen';

/** Gives `children(booking)` the trip that the screen was opened for; until then, it is the screen. */
export function TripLoader({ title, children }) {
  const query = useTrip(useRoute().params.bookingId);
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query} />
    </Screen>
  );
}
