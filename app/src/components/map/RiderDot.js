import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../constants/colors';
import { currentPosition, useRiderPosition } from '../../store/locationStore';
import { MapMarker } from './MapCanvas';

export function RiderDot() {
  const position = useRiderPosition(currentPosition);
  if (!position) return null;
  return (
    <MapMarker point={position} layer={1} testID="rider-dot">
      <Svg width={52} height={52} viewBox="-26 -26 52 52">
        <Circle r={26} fill={colors.primaryLight} opacity={0.22} />
        <Circle r={7} fill={colors.primaryLight} stroke={colors.surface} strokeWidth={3} />
      </Svg>
    </MapMarker>
  );
}
