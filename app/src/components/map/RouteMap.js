import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { colors } from '../../constants/colors';
import { useCities } from '../../store/resources/service';
import { MapLine } from './MapCanvas';
import { MapFrame } from './MapFrame';
import { PlacePin } from './PlacePin';

/** The same object for as long as its content is the same, so that a refetch does not move the map. */
function useSteady(value) {
  const [kept, setKept] = useState(value);
  const steady = replaceEqualDeep(kept, value);
  if (steady !== kept) setKept(steady);
  return steady;
}

/** A trip on the map. With a `bookingId` it follows that cab; with no places it shows the city, or all of them. */
export function RouteMap({ pickup, drop, stops, routeLine, ...frame }) {
  const cities = useCities().data;
  const pins = useSteady([pickup, ...(stops ?? []), drop].filter(Boolean));
  const road = useSteady(routeLine);

  const line = useMemo(() => road?.map(([lat, lng]) => ({ lat, lng })) ?? pins, [road, pins]);
  const points = useMemo(() => {
    if (pins.length > 0) return [...pins, ...line];
    const city = cities?.find(({ id }) => id === frame.cityId);
    return city?.serviceArea ?? cities?.map(({ center }) => center) ?? [];
  }, [pins, line, cities, frame.cityId]);

  // Each name goes on the side away from the other pin, which keeps it off the route.
  const others = drop ? [drop] : pins.slice(1);
  const headsNorth = others.filter(({ lat }) => lat > pins[0].lat).length > others.length / 2;

  return (
    <MapFrame points={points} pins={pins} line={line} {...frame}>
      {line.length > 1 && <MapLine points={line} color={colors.surface} width={9} />}
      {line.length > 1 && <MapLine points={line} color={colors.primaryDark} width={4.5} layer={1} />}
      {pickup && <PlacePin kind="pickup" place={pickup} nameBelow={headsNorth} />}
      {stops?.map((stop, index) => (
        <PlacePin key={index} kind="stop" place={stop} number={index + 1} />
      ))}
      {drop && <PlacePin kind="drop" place={drop} nameBelow={!headsNorth} />}
    </MapFrame>
  );
}
