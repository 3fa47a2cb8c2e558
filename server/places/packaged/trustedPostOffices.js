import { metresBetween } from '../../../core/geo.js';
import { spotOf } from '../nearness.js';

const SAME_DISTRICT_M = 70_000;
const SAME_PIN_CODE_M = 3_000;
const SAME_TOWN_M = 5_000;

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

const median = (values) => values.sort((a, b) => a - b)[values.length >> 1];
export const middleOf = (points) => ({
  lat: median(points.map(({ lat }) => lat)),
  lng: median(points.map(({ lng }) => lng)),
});
const isRounded = (degrees) => Math.abs(degrees * 100 - Math.round(degrees * 100)) < 1e-6;

/**
 * The post offices, `{name, pinCode, district, isBranch, lat, lng}`, whose points agree with their neighbours'.
 * `knownPlace(name, districtMiddle)` gives the gazetteer's place of that name, if any. Such an office is left out, as
 * the gazetteer has it, but it shows where the rest of its PIN code must be.
 */
export function trustedPostOffices(offices, knownPlace) {
  // A rounded point, or one that several offices share, is a placeholder.
  const bySpot = groupBy(offices, spotOf);
  const surveyed = new Set(
    offices.filter(
      (office) => !isRounded(office.lat) && !isRounded(office.lng) && bySpot.get(spotOf(office)).length === 1,
    ),
  );

  return [...groupBy(offices, (office) => office.district).values()].flatMap((district) => {
    const middle = middleOf(district);
    const plausible = (office) => surveyed.has(office) && metresBetween(office, middle) < SAME_DISTRICT_M;
    const townOffices = district.filter((office) => plausible(office) && !office.isBranch);

    return [...groupBy(district, (office) => office.pinCode).values()].flatMap((pinCode) => {
      const known = pinCode.map((office) => knownPlace(office.name, middle));
      const anchors = known.filter(Boolean);
      const candidates = pinCode.filter((office, at) => !known[at] && plausible(office));
      const near = (office, others, metres) =>
        others.filter((other) => other !== office && metresBetween(office, other) < metres).length;
      if (anchors.length > 0) return candidates.filter((office) => near(office, anchors, SAME_PIN_CODE_M) > 0);

      // Branch offices serve villages, and their points are too often wrong to stand without an anchor.
      const peers = candidates.filter((office) => !office.isBranch);
      return peers.filter(
        (office) =>
          near(office, peers, SAME_PIN_CODE_M) >= Math.max(1, (peers.length - 1) / 2) &&
          near(office, townOffices, SAME_TOWN_M) >= 3,
      );
    });
  });
}
