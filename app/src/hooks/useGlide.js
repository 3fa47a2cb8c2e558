/* global requestAnimationFrame, cancelAnimationFrame */
import { useEffect, useRef, useState } from 'react';
import { poseBetween } from '../utils/poseBetween';

const SHORTEST_GLIDE_MS = 300;
const LONGEST_GLIDE_MS = 3000;

/** A pose that moves smoothly to each new ping, taking as long as the cab did so that it seldom stands still. */
export function useGlide(ping) {
  const [pose, setPose] = useState(ping);
  const latest = useRef({ ping, pose });

  useEffect(() => {
    const { ping: previous, pose: from } = latest.current;
    if (previous === ping) return undefined;
    latest.current.ping = ping;

    const gap = Date.parse(ping.at) - Date.parse(previous.at);
    const duration = Math.min(LONGEST_GLIDE_MS, Math.max(SHORTEST_GLIDE_MS, gap));
    const start = performance.now();
    let frame = requestAnimationFrame(function step() {
      const share = Math.min(1, (performance.now() - start) / duration);
      latest.current.pose = poseBetween(from, ping, share);
      setPose(latest.current.pose);
      if (share < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [ping]);

  return pose;
}
