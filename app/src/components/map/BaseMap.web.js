import L from 'leaflet';
import { useMemo } from 'react';
import { useLayer } from './leafletContext.web';
import { SketchMap } from './SketchMap.web';

function Tiles({ url }) {
  useLayer(useMemo(() => L.tileLayer(url), [url]));
  return null;
}

export function BaseMap({ tileUrl, ...props }) {
  return tileUrl ? <Tiles url={tileUrl} /> : <SketchMap {...props} />;
}
