import { useEffect } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useGlide } from '../../hooks/useGlide';
import { usePingStore } from '../../store/pingStore';
import { MapMarker } from './MapCanvas';

// Seen from above, nose to the north. One element for good, so that a frame of the glide does not draw it again.
const CAB = (
  <Svg width={48} height={48} viewBox="-24 -24 48 48">
    <Rect x={-12} y={-21} width={24} height={44} rx={10} fill="#0D1B1E" opacity={0.16} />
    <Path d="M-12.5 -6H12.5" stroke="#0D1B1E" strokeWidth={2.4} strokeLinecap="round" />
    <Rect x={-10} y={-20} width={20} height={40} rx={7.5} fill="#1B2633" stroke="#FFFFFF" strokeWidth={1.5} />
    <Path d="M-7.5 -8Q0 -12 7.5 -8L6 -2.5H-6ZM-6 10.5H6L7 14.5Q0 16.5 -7 14.5Z" fill="#BFDAF5" />
    <Rect x={-6} y={-1.5} width={12} height={11} rx={2} fill="#F7B223" />
    <Path d="M-7 -16.5L-4.5 -17.8M7 -16.5L4.5 -17.8" stroke="#FFFBE8" strokeWidth={1.6} strokeLinecap="round" />
  </Svg>
);

function GlidingCab({ ping }) {
  const pose = useGlide(ping);
  return (
    <MapMarker point={pose} heading={pose.heading} layer={4} testID="cab">
      {CAB}
    </MapMarker>
  );
}

/** The only reader of a booking's pings, so that a ping draws nothing else again. */
export function CabMarker({ bookingId, onMove }) {
  const ping = usePingStore((pings) => pings[bookingId]);
  useEffect(() => onMove(ping ?? null), [ping, onMove]);
  return ping ? <GlidingCab ping={ping} /> : null;
}
