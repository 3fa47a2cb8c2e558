import { useQuery } from '@tanstack/react-query';
import { feature } from 'topojson-client';

const NONE = [];
const isNearIndia = ([lng, lat]) => lng > 40 && lng < 120 && lat > -12 && lat < 50;
// Siberia's tip lies past 180° east.
const eastward = (lng) => (lng < -90 ? lng + 360 : lng);

async function loadLand() {
  const { default: atlas } = await import('world-atlas/land-50m.json');
  return feature(atlas, atlas.objects.land)
    .features.flatMap(({ geometry }) => geometry.coordinates)
    .filter(([shore]) => shore.some(isNearIndia))
    .map((rings) => rings.map((ring) => ring.map(([lng, lat]) => [lat, eastward(lng)])));
}

/** Natural Earth's land (public domain), with no borders. It is large, so it is fetched only once `wanted`. */
export function useLandOutlines(wanted) {
  return useQuery({ queryKey: ['land'], queryFn: loadLand, enabled: wanted, staleTime: Infinity }).data ?? NONE;
}
