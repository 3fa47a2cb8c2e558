import { wordsOf } from '../search/words.js';

const NAME_TAGS = ['name:en', 'name', 'alt_name', 'old_name', 'short_name', 'official_name', 'loc_name', 'name:hi'];
const CODE_TAGS = ['iata', 'railway:ref'];

const LONGEST_NAME = 120;
const ANY = /./;
const DRIVABLE =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street|service|pedestrian|road)/;
/** Tag, values, then the kind and rank that they give. The first row that fits wins. */
const KINDS = [
  ['aeroway', /^terminal$/, 'airport', 2],
  ['aeroway', /^aerodrome$/, 'landmark', 1],
  ['station', /^(subway|light_rail|monorail)$/, 'metro', 1],
  ['railway', /^(station|halt)$/, 'station', 1],
  ['amenity', /^bus_station$/, 'bus', 1],
  ['highway', /^bus_stop$/, 'bus', 0],
  ['highway', /^(trunk|primary|secondary)$/, 'street', 1],
  ['highway', DRIVABLE, 'street', 0],
  ['place', /^(city|town|suburb|quarter|neighbourhood|village|hamlet|locality)$/, 'locality', 1],
  ['amenity', /^(hospital|university|college)$/, 'landmark', 1],
  ['shop', /^mall$/, 'landmark', 1],
  ['office', ANY, 'business', 0],
  ['shop', ANY, 'business', 0],
  ['landuse', /^(commercial|industrial|retail)$/, 'business', 0],
  ['landuse', /^residential$/, 'landmark', 0],
  ...['amenity', 'tourism', 'leisure', 'historic', 'healthcare', 'junction', 'building'].map((tag) => [
    tag,
    ANY,
    'landmark',
    0,
  ]),
];
const SUFFIXES = { station: 'Railway Station', metro: 'Metro Station', bus: 'Bus Stop' };

export const TAGS_READ = [...new Set([...NAME_TAGS, ...CODE_TAGS, ...KINDS.map(([tag]) => tag)])];

const tidy = (name) => name.replace(/[\p{Cc}\s]+/gu, ' ').trim();

/** `{label, aliases, kind, rank}` for something that a rider might ask for by name, or else null. */
export function placeFromTags(tags) {
  if (!tags?.name && !tags?.['name:en']) return null;
  const [, , kind, rank] = KINDS.find(([tag, values]) => values.test(tags[tag] ?? '')) ?? [];
  const names = [...NAME_TAGS, ...CODE_TAGS]
    .flatMap((tag) => tags[tag]?.split(';').map(tidy) ?? [])
    .filter((name) => name.length <= LONGEST_NAME && wordsOf(name).length > 0);
  if (!kind || names.length === 0) return null;

  const [name, ...aliases] = new Set(names);
  const needsSuffix = kind in SUFFIXES && !/\b(station|stop|stand|terminus|terminal|depot)\b/i.test(name);
  return { label: needsSuffix ? `${name} ${SUFFIXES[kind]}` : name, aliases, kind, rank };
}
