import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { mapColors } from '../../constants/mapColors';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { LeafletContext, useLayer } from './leafletContext.web';

const OPTIONS = {
  zoomControl: false,
  attributionControl: false,
  zoomSnap: 0,
  minZoom: 3,
  maxZoom: 18,
  // Leaflet's zoom animation ends on a timer that throws if the screen has closed meanwhile; flyTo has none.
  zoomAnimation: false,
  trackResize: false,
};
const STEERING_KEY = /^(Arrow|[-+=]$)/;
const MOVE_S = 0.45;
const CONTAINER = { position: 'absolute', inset: 0, zIndex: 0, background: mapColors.ground };

export function MapCanvas({ ref, initialView, size, onDrag, onMoveStart, onSettle, children }) {
  const { t } = useTranslation();
  const reducedMotion = useReducedMotion();
  const container = useRef(null);
  const [map, setMap] = useState(null);

  const create = useEffectEvent(() => L.map(container.current, OPTIONS).setView(initialView, initialView.zoom));
  const settle = useEffectEvent((moved) => onSettle({ ...moved.getCenter().wrap(), zoom: moved.getZoom(), ...size }));
  const drag = useEffectEvent(() => onDrag());
  const start = useEffectEvent(() => onMoveStart?.());

  useEffect(() => {
    const created = create();
    created.on({ movestart: () => start(), moveend: () => settle(created), 'dragstart dblclick': () => drag() });
    created.on('keydown', ({ originalEvent }) => STEERING_KEY.test(originalEvent.key) && drag());
    L.DomEvent.on(container.current, 'wheel', () => drag());
    setMap(created);
    return () => void created.remove();
  }, []);

  useEffect(() => {
    // Measured anew whenever the frame changes, and when a screen that was covered comes back.
    const observer = new ResizeObserver(([{ contentRect }]) => contentRect.width > 0 && map?.invalidateSize());
    observer.observe(container.current);
    return () => observer.disconnect();
  }, [map]);

  useImperativeHandle(ref, () => ({
    show(view) {
      if (!map) return;
      map.invalidateSize();
      // A screen under another has no size, and flying divides by it.
      if (map.getSize().x === 0 || reducedMotion) map.setView(view, view.zoom, { animate: false });
      else map.flyTo(view, view.zoom, { duration: MOVE_S });
    },
  }));

  return (
    <div ref={container} style={CONTAINER} data-testid="map" role="group" aria-label={t('map.name')}>
      {map && <LeafletContext value={map}>{children}</LeafletContext>}
    </div>
  );
}

export function MapMarker({ point, heading = 0, layer = 0, testID, children }) {
  const [{ marker, element }] = useState(() => {
    const html = document.createElement('div');
    const icon = L.divIcon({ html, className: '', iconSize: [0, 0] });
    return {
      element: html,
      marker: L.marker(point, { icon, interactive: false, keyboard: false, zIndexOffset: layer * 10_000 }),
    };
  });
  useLayer(marker);
  useEffect(() => void marker.setLatLng([point.lat, point.lng]), [marker, point.lat, point.lng]);

  const style = { position: 'absolute', display: 'flex', transform: `translate(-50%, -50%) rotate(${heading}deg)` };
  return createPortal(
    <div data-testid={testID} data-lat={point.lat} data-lng={point.lng} style={style} aria-hidden>
      {children}
    </div>,
    element,
  );
}

export function MapLine({ points, color, width }) {
  useLayer(useMemo(() => L.polyline(points, { color, weight: width, interactive: false }), [points, color, width]));
  return null;
}

export function MapOutline({ points, color }) {
  useLayer(
    useMemo(
      () => L.polygon(points, { color, weight: 1.5, dashArray: '6 6', fill: false, interactive: false }),
      [points, color],
    ),
  );
  return null;
}
