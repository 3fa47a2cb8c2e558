import { metresBetween } from '../../../core/geo.js';
import { isTrainStop, placeRecord } from '../placeRecord.js';
import { keyOf, withoutAccents } from '../search/words.js';
import { recurringNames } from './recurringNames.js';
import { roughLocalities } from './roughLocalities.js';
import { groupBy, middleOf, trustedPostOffices } from './trustedPostOffices.js';

// The post's points are out by tens of kilometres at times, and GeoNames' by a few.
const SAME_OFFICE_M = 50_000;
const SAME_TOWN_M = 20_000;
const PART_OF_LOCALITY_M = 5_000;
const SAME_AIRPORT_M = 6_000;

/** Places by name, to find whether one of a name is already known nearby. */
class KnownNames {
  #byKey = new Map();

  // Without its vowels, a name is the same in the post's spelling and in ours.
  static #keyOf = (name) =>
    keyOf(name.replace(/ (Railway|Metro) Station$/, ''))
      .replace(/(.)\1/g, '$1')
      .replace(/(?<=...)[aiu]/g, '');

  constructor(places) {
    for (const place of places) this.add(place);
  }

  add(place) {
    for (const key of [place.label, ...place.aliases].map(KnownNames.#keyOf))
      this.#byKey.set(key, [...(this.#byKey.get(key) ?? []), place]);
  }

  named = (name) => this.#byKey.get(KnownNames.#keyOf(name)) ?? [];

  find = (name, point, metres = SAME_OFFICE_M) =>
    this.named(name).find((place) => metresBetween(place, point) < metres);
}

const titleCase = (text) => text.toLowerCase().replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
const rounded = (degrees) => Number(Number(degrees).toFixed(4));

/** "Rohini Sector7 S.O (North Delhi)" as "Rohini Sector 7". */
const localityName = (officeName) =>
  officeName
    .replace(/\s*\(.*| [SBH]\.? ?O\b.*/, '')
    .replace(/([a-z])(\d)/, '$1 $2')
    .replace(/\b[A-Z]{5,}\b|^[a-z]+/g, titleCase)
    .trim();
// Sorting offices and the like, which name no place that a rider would ask for.
const POSTAL_ONLY =
  /\b(NDC|BPC|BNPL|RMS|MDG|MDO|GPO|G\.P\.O|Delivery|Parcel|Sorting|Nodal|Foreign Post)\b|^Airport( S\.?O\b.*| \(.*)?$/i;

/** "Janakpuri B 1" must be in Janakpuri. */
function contradictsItsName(office, localities) {
  const words = office.name.split(' ');
  return [1, 2, 3].some((count) => {
    const start = words.slice(0, count).join(' ');
    return localities.find(start, office) && !localities.find(start, office, PART_OF_LOCALITY_M);
  });
}

/** The known places of each PIN code: those that its offices are named after, where they agree with each other. */
function placesByPinCode(offices, known) {
  const byPinCode = new Map();
  for (const district of groupBy(offices, (office) => office.district).values()) {
    const middle = middleOf(district);
    for (const [pinCode, ofCode] of groupBy(district, (office) => office.pinCode)) {
      // "Koramangala VI Bk" is in Koramangala.
      const placeOf = ({ name }) =>
        name
          .split(' ')
          .map((_, at, words) => known.find(words.slice(0, words.length - at).join(' '), middle))
          .find((place, at) => place && (at === 0 || place.kind === 'locality'));
      const named = [...ofCode]
        .sort((a, b) => a.isBranch - b.isBranch)
        .map(placeOf)
        .filter(Boolean);
      const around = (place) => named.filter((other) => metresBetween(place, other) < PART_OF_LOCALITY_M);
      const [agreed = []] = named.map(around).sort((a, b) => b.length - a.length);
      const places = [...new Set(agreed)].sort((a, b) => b.rank - a.rank);
      if (places.length > (byPinCode.get(pinCode)?.length ?? 0)) byPinCode.set(pinCode, places);
    }
  }
  return byPinCode;
}

/**
 * The `towns`, `localities` and `airports` worth keeping, and the places of the `pinCodes`, from the rows of the three
 * data packages. Where the gazetteer has a place of the same name nearby, its point stands and the packaged one is
 * dropped. `rough` has the gazetteer's localities that the packages do not bear out.
 */
export function reducePackages({ gazetteer, worldTowns, states, postOffices, worldAirports }) {
  const known = new KnownNames(gazetteer);
  const localities = new KnownNames(gazetteer.filter((place) => place.kind === 'locality'));
  const notYetKnown = (places, kind, metres) =>
    places.flatMap((place) => {
      if (known.find(place.name, place, metres)) return [];
      const record = placeRecord({
        label: place.name,
        kind,
        lat: rounded(place.lat),
        lng: rounded(place.lng),
        region: place.region,
      });
      known.add(record);
      return [record];
    });

  const allOffices = postOffices
    .filter((office) => !POSTAL_ONLY.test(office.area))
    .map((office) => ({
      name: localityName(office.area),
      pinCode: office.pincode,
      district: `${office.district}, ${office.state}`,
      region: `${titleCase(office.district)}, ${titleCase(office.state)}`,
      isBranch: office.officeType === 'BO',
      lat: office.latitude,
      lng: office.longitude,
    }));
  const offices = allOffices.filter(({ lat, lng }) => lat && lng);
  const trustedOffices = trustedPostOffices(offices, known.find).filter(
    (office) => office.name.length > 3 && !contradictsItsName(office, localities),
  );

  const stateNames = new Map(states.map(({ code, name }) => [code, withoutAccents(name)]));
  const geoNames = worldTowns
    .filter((town) => town.country === 'IN' && town.name !== 'Sector')
    .map(({ name, lat, lng, admin1 }) => ({
      name: withoutAccents(name).replace(/^[a-z]+/, titleCase),
      lat: Number(lat),
      lng: Number(lng),
      region: stateNames.get(`IN.${admin1}`) ?? 'India',
    }));
  const towns = notYetKnown(geoNames, 'town', SAME_TOWN_M);
  const witnesses = new KnownNames([
    ...gazetteer.filter(isTrainStop),
    ...[...offices, ...geoNames].map(({ name, lat, lng }) => ({ label: name, aliases: [], lat, lng })),
  ]);

  const terminals = gazetteer.filter((place) => place.label.includes('Airport') && place.kind !== 'locality');
  const airports = worldAirports
    .filter((airport) => airport.iso_country === 'IN' && airport.scheduled_service === 'yes')
    .map((airport) => ({ ...airport, lat: rounded(airport.latitude_deg), lng: rounded(airport.longitude_deg) }))
    .filter((airport) => terminals.every((terminal) => metresBetween(airport, terminal) > SAME_AIRPORT_M))
    .map(({ name, lat, lng, municipality, iata_code: code }) => {
      const town = municipality.replace(/ \(.*/, '');
      const aliases = [town && `${town} Airport`, code].filter(Boolean);
      return placeRecord({
        label: name.replace(/ \/ .*/, ''),
        aliases,
        kind: 'airport',
        lat,
        lng,
        region: town || 'India',
      });
    });

  const postal = notYetKnown(trustedOffices, 'locality', SAME_OFFICE_M);
  const areasFirst = new KnownNames([...gazetteer, ...postal, ...towns].sort((a, b) => !a.radiusM - !b.radiusM));
  return {
    towns,
    localities: postal,
    airports,
    pinCodes: placesByPinCode(offices, areasFirst),
    rough: roughLocalities(gazetteer, { witnessesOf: witnesses.named, isRecurring: recurringNames(allOffices) }),
  };
}
