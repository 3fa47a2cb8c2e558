import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDraftStore } from '../store/draftStore';
import { currentPosition, useRiderPosition } from '../store/locationStore';
import { useOpenBookings } from '../store/resources/bookings';
import { useCities, useCityAt } from '../store/resources/service';
import { setupScreenFor } from '../utils/setupScreenFor';
import { useRiderPickup } from './useRiderPickup';

function whereaboutsOf({ city, point, cities, status }) {
  if (city) return 'served';
  if (point && cities) return 'noService';
  return status === 'unavailable' ? 'noLocation' : 'locating';
}

/** Where the rider is, and the ways into a new trip. Home lies under every screen, so it also owns the location watch. */
export function useHome() {
  const navigation = useNavigation();
  const { pickup, tripType, change, reset, setMode, setPlace } = useDraftStore();
  const location = useRiderPosition();
  const cities = useCities();
  const point = pickup ?? currentPosition(location);
  const city = useCityAt(point);
  const whereabouts = whereaboutsOf({ city, point, cities: cities.data, status: location.status });

  const { locate, stopLocating } = location;
  useEffect(() => {
    locate();
    return stopLocating;
  }, [locate, stopLocating]);
  useRiderPickup();

  // A typed pickup was for the ride now under way; the next one starts from wherever the rider then is.
  const driverId = useOpenBookings().live?.driverId;
  useEffect(() => {
    if (driverId) change({ pickupFollowsRider: true });
  }, [driverId, change]);

  function startTrip(mode, drop = null) {
    reset();
    setMode(mode);
    change({ drop });
    const next = setupScreenFor(tripType);
    const alone = tripType === 'rental';
    const wantsDrop = !alone && !drop;
    // While the phone is still finding the rider, the drop is asked for first.
    const pickupInSight = whereabouts === 'served' || whereabouts === 'locating';

    if (pickup && city && !wantsDrop) navigation.navigate(next);
    else navigation.navigate('PlaceSearch', { field: wantsDrop && pickupInSight ? 'drop' : 'pickup', alone, next });
  }

  return {
    pickup,
    point,
    city,
    cities,
    whereabouts,
    tripType,
    startTrip,
    setTripType: (type) => change({ tripType: type }),
    setPickup: (place) => setPlace('pickup', place),
    editPickup: () => navigation.navigate('PlaceSearch', { field: 'pickup', alone: true }),
  };
}
