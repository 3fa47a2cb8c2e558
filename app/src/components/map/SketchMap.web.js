import L from 'leaflet';
import { useMemo } from 'react';
import { mapColors } from '../../constants/mapColors';
import { useLandOutlines } from '../../hooks/useLandOutlines';
import { useMapLabels } from '../../store/resources/places';
import { districtsAround } from '../../utils/districtsAround';
import { labelsThatFit } from '../../utils/mapLabels';
import { CityNames } from './CityNames';
import { useLayer } from './leafletContext.web';
import { PlaceName } from './PlaceName';

// Closer than this, the coast is too rough to draw; further out, districts are too small.
const DISTRICT_ZOOM = 9.2;
const WORLD = [
  [-85, -180],
  [-85, 360],
  [85, 360],
  [85, -180],
];

const isTown = ({ kind }) => kind === 'town';
const area = (outline, fillColor, edge = { stroke: false }) => ({ outline, fillColor, ...edge });

const districts = (places) =>
  districtsAround(places).map(({ place, outline }, index) =>
    area(outline, mapColors.districtByKind[place.kind] ?? mapColors.districts[index % mapColors.districts.length], {
      color: mapColors.districtEdge,
      weight: 1.5,
    }),
  );

const country = (land) =>
  land.length === 0 ? [] : [area(WORLD, mapColors.sea), ...land.map((outline) => area(outline, mapColors.land))];

/** The map when there are no tiles: the coast from afar, the districts round known places close up, and their names. */
export function SketchMap({ view, cities, cityId, obstacles }) {
  const isClose = view.zoom >= DISTRICT_ZOOM;
  const known = useMapLabels(cityId);
  const land = useLandOutlines(!isClose);

  // A canvas in the tiles' pane: hundreds of shapes cost little there, and lie under the route.
  const renderer = useMemo(() => L.canvas({ pane: 'tilePane', padding: 0.5 }), []);
  useLayer(renderer);
  useLayer(
    useMemo(() => {
      const areas = isClose ? districts(known.filter((place) => !isTown(place))) : country(land);
      return L.layerGroup(
        areas.map(({ outline, ...style }) =>
          L.polygon(outline, { renderer, interactive: false, fillOpacity: 1, ...style }),
        ),
      );
    }, [renderer, isClose, known, land]),
  );

  const names = labelsThatFit(isClose ? known : known.filter(isTown), view, obstacles);
  return (
    <>
      {!cityId && !isClose && <CityNames cities={cities} />}
      {names.map((place) => (
        <PlaceName key={`${place.label} ${place.lat} ${place.lng}`} place={place} />
      ))}
    </>
  );
}
