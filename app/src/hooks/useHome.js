import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDraftStore } from '../store/draftStore';
import { currentPosition, useRiderPosition } from '../store/locationStore';
import { useCities, useCityAt } from '../store/resources/service';
import { setupScreenFor } from '../utils/setupScreenFor';
import { tripTypeTo } from '../utils/tripTypeTo';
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

  function startTrip(mode, drop = null) {
    // A saved place is offered under every tab, and where it lies settles the kind of trip.
    const type = drop && city ? tripTypeTo(city, drop) : tripType;
    reset();
    setMode(mode);
    change({ drop, tripType: type });
    const next = setupScreenFor(type);
    const alone = type === 'rental';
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
