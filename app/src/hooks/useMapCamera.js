import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { isInView, viewFitting } from '../utils/mapView';

/** Keeps `points`, and a cab if `follow` is told of one, in view until the rider moves the map. */
export function useMapCamera({ points, size, padding, maxZoom }) {
  const canvas = useRef(null);
  const cab = useRef(null);
  const [isFree, setIsFree] = useState(false);

  const frame = useMemo(() => ({ ...size, padding, maxZoom }), [size, padding, maxZoom]);
  const [initialView] = useState(() => viewFitting(points, frame));
  const [view, setView] = useState(initialView);

  const latest = useRef(null);
  const target = useRef(initialView);
  useLayoutEffect(() => void (latest.current = { points, frame, isFree }));

  const fit = useCallback(() => {
    const { points, frame } = latest.current;
    target.current = viewFitting(cab.current ? [...points, cab.current] : points, frame);
    canvas.current?.show(target.current);
  }, []);

  useEffect(() => {
    if (!isFree) fit();
  }, [points, frame, isFree, fit]);

  const follow = useCallback(
    (position) => {
      cab.current = position;
      const { frame, isFree } = latest.current;
      const { top, bottom } = frame.padding;
      // Looser than the fit, so that a cab on the edge does not move the map with every ping.
      const margin = { left: 24, right: 24, top: top - 16, bottom: bottom - 16 };
      if (position && !isFree && !isInView(position, target.current, margin)) fit();
    },
    [fit],
  );

  return { canvas, initialView, view, setView, isFree, setIsFree, follow };
}
