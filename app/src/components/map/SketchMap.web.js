import L from 'leaflet';
import { useMemo } from 'react';
import { mapColors } from '../../constants/mapColors';
import { useMapLabels } from '../../hooks/useMapLabels';
import { districtsAround } from '../../utils/districtsAround';
import { labelsThatFit } from '../../utils/mapLabels';
import { useLayer } from './leafletContext.web';
import { PlaceName } from './PlaceName';

// Further out than this, a city is one name.
const DISTRICT_ZOOM = 8.5;

const Graticule = L.GridLayer.extend({
  createTile() {
    const square = document.createElement('div');
    square.style.boxShadow = `inset 1px 1px ${mapColors.graticule}`;
    return square;
  },
});

// A canvas in the tiles' pane: hundreds of shapes cost little there, and lie under the route.
function drawGround(cities, places) {
  const renderer = L.canvas({ pane: 'tilePane', padding: 0.5 });
  const area = (outline, fillColor, edge) =>
    L.polygon(outline, { renderer, interactive: false, fillColor, fillOpacity: 1, ...edge });

  return L.layerGroup([
    ...cities.map((city) => area(city.serviceArea, mapColors.serviceArea, { stroke: false })),
    ...districtsAround(places).map(({ place, outline }, index) =>
      area(outline, mapColors.districtByKind[place.kind] ?? mapColors.districts[index % mapColors.districts.length], {
        color: mapColors.districtEdge,
        weight: 2,
      }),
    ),
  ]);
}

/** The map when there are no tiles: service areas, the districts round known places, and the names that fit. */
export function SketchMap({ view, cities, cityId, taken }) {
  const known = useMapLabels(cityId);
  const isClose = view.zoom >= DISTRICT_ZOOM;
  useLayer(useMemo(() => new Graticule({ tileSize: 64, zIndex: 0 }), []));
  useLayer(useMemo(() => drawGround(cities, isClose ? known : []), [cities, known, isClose]));

  const names = isClose ? known : cities.map(({ name, center }) => ({ ...center, label: name, kind: 'town' }));
  return labelsThatFit(names, view, taken).map((place) => (
    <PlaceName key={`${place.label} ${place.lat} ${place.lng}`} place={place} />
  ));
}
