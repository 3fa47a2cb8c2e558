// Model-written outlines of where a cab can drive to, with or without an imported map.
import { encloses, metresBetween } from '../../core/geo.js';

// Runs 10 to 40 km off the coast, round Diu, Rameswaram and the deltas, and far beyond the land borders.
// prettier-ignore
const MAINLAND = [
  [37.5, 67.5], [23.3, 67.8], [22.1, 68.65], [20.5, 70.5], [20.5, 72.3], [19.5, 72.5], [18.8, 72.6], [17, 73],
  [15.9, 73.25], [12.7, 74.6], [9.4, 76.1], [8.7, 76.4], [7.9, 77.2], [7.9, 77.9], [9.05, 79.55], [9.8, 79.5],
  [10.2, 80.05], [12, 80.15], [13.2, 80.55], [15.4, 80.4], [15.5, 81.1], [16.3, 82.5], [18.2, 84.4], [19.7, 86.4],
  [20.6, 87.3], [21.4, 88], [21.4, 97.6], [37.5, 97.6],
].map(([lat, lng]) => ({ lat, lng }));

// Places inside that outline which only a boat reaches.
const ISLANDS = [
  { name: 'Elephanta', lat: 18.963, lng: 72.932, radiusM: 1400 },
  { name: 'Butcher Island', lat: 18.959, lng: 72.903, radiusM: 600 },
  { name: 'Khanderi', lat: 18.704, lng: 72.813, radiusM: 600 },
  { name: 'Janjira Fort', lat: 18.3, lng: 72.964, radiusM: 250 },
  { name: 'Sindhudurg Fort', lat: 16.042, lng: 73.46, radiusM: 400 },
  { name: 'Netrani', lat: 14.016, lng: 74.327, radiusM: 2000 },
  { name: 'St Mary’s Island', lat: 13.378, lng: 74.673, radiusM: 600 },
  { name: 'Vivekananda Rock', lat: 8.078, lng: 77.555, radiusM: 200 },
  { name: 'Nagarjunakonda', lat: 16.522, lng: 79.243, radiusM: 1200 },
  { name: 'Sagar Island', lat: 21.7, lng: 88.1, radiusM: 9000 },
  { name: 'Umananda', lat: 26.1965, lng: 91.745, radiusM: 200 },
];

export const islandAt = (point) => ISLANDS.find((island) => metresBetween(island, point) <= island.radiusM);

/** No road joins two points whose lands differ. All that is overseas counts as one, so a city in the Andamans works. */
export const landOf = (point) => islandAt(point)?.name ?? (encloses(MAINLAND, point) ? 'mainland' : 'overseas');
