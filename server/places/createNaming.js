import { cityAt } from '../../core/geo.js';
import { UNNAMED_PIN } from '../../core/kinds.js';
import { nearestOf, nearestWithin } from './nearness.js';

// How close a pin must be to take a spot's name. At an airport or a station it takes the kind too, and so its pickup note.
const HUB_REACH_M = { airport: 600, station: 200 };
const SPOT_REACH_M = 200;
const LOCALITY_REACH_M = 3_000;
const REGION_REACH_M = 8_000;
const TOWN_REACH_M = 25_000;

const addressFrom = (parts, label) => [...new Set(parts)].filter((part) => part && part !== label).join(', ');

/** Gives places their addresses, and pins their names. */
export function createNaming({ places, cities, imports }) {
  const hubs = places.filter((place) => place.kind in HUB_REACH_M);
  const spots = places.filter((place) => place.radiusM === 0);
  const areas = places.filter((place) => place.radiusM > 0);
  const localities = areas.filter((place) => place.kind === 'locality');
  const trustedLocalities = localities.filter((place) => place.rank > 0);

  const trustedLocalityAt = nearestWithin(trustedLocalities, LOCALITY_REACH_M);
  const anyLocalityAt = nearestWithin(localities, LOCALITY_REACH_M);
  const trustedNeighbourOf = nearestWithin(trustedLocalities, REGION_REACH_M);
  const localityAt = (point) => trustedLocalityAt(point) ?? anyLocalityAt(point);
  const regionAt = (point, locality = trustedLocalityAt(point)) =>
    (locality?.rank > 0 ? locality : trustedNeighbourOf(point))?.region ?? cityAt(cities, point)?.name;

  function addressOf(place) {
    if (place.radiusM > 0) {
      const city = cityAt(cities, place);
      const region = place.region ?? regionAt(place);
      return addressFrom([region], place.label) || (city && city.name !== place.label ? `${city.name} area` : 'India');
    }
    if (place.kind === 'airport') return place.region ?? regionAt(place);
    const locality = localityAt(place);
    return addressFrom([locality?.label, regionAt(place, locality) ?? place.region], place.label) || 'India';
  }

  /** A record as the API's Place. */
  function describe(place) {
    place.address ??= addressOf(place);
    return { label: place.label, address: place.address, lat: place.lat, lng: place.lng, kind: place.kind };
  }

  /** The point itself, named after the most telling thing near it. */
  function reverse({ lat, lng }) {
    const point = { lat, lng };
    const pin = (label, address, kind = 'pin') => ({ label, address, lat, lng, kind });

    const hub = nearestOf(hubs, point, (place) => HUB_REACH_M[place.kind]);
    if (hub) return pin(`Near ${hub.label}`, describe(hub).address, hub.kind);

    const spot =
      imports.map((imported) => imported.at(point)).find(Boolean) ?? nearestOf(spots, point, () => SPOT_REACH_M);
    if (spot) {
      const label = spot.kind === 'street' ? spot.label : `Near ${spot.label}`;
      return pin(label, addressOf({ ...spot, ...point }), spot.kind in HUB_REACH_M ? spot.kind : 'pin');
    }

    const area = localityAt(point) ?? nearestOf(areas, point, () => TOWN_REACH_M);
    if (area) return pin(`Near ${area.label}`, describe(area).address);
    return pin(UNNAMED_PIN, `${lat.toFixed(5)}, ${lng.toFixed(5)}`);
  }

  return { describe, reverse };
}
