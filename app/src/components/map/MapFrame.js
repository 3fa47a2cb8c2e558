import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { mapColors } from '../../constants/mapColors';
import { useMapCamera } from '../../hooks/useMapCamera';
import { useCities, useConfig } from '../../store/resources/service';
import { screenPointOf } from '../../utils/mapView';
import { IconButton } from '../common/IconButton';
import { BaseMap } from './BaseMap';
import { CabMarker } from './CabMarker';
import { MapCanvas, MapOutline } from './MapCanvas';
import { MapCredits } from './MapCredits';
import { PIN_BOX, PinNamesContext } from './PlacePin';
import { RiderDot } from './RiderDot';

// Further out than this, a service area is a speck.
const OUTLINE_ZOOM = 7;
const CLOSEST_FIT = 13;
// On a shorter map, the pins' names would leave no room for the route.
const ROOM_FOR_NAMES = 150;
const CREDITS_HEIGHT = 14;

function SizedMap({
  size,
  points,
  pins = [],
  line = [],
  centred,
  cityId,
  bookingId,
  insets,
  onMoveStart,
  onSettle,
  children,
}) {
  const { t } = useTranslation();
  const { top = 0, bottom = 0 } = insets ?? {};
  const settings = useConfig().data?.map;
  const allCities = useCities().data;
  const cities = useMemo(() => allCities?.filter(({ active }) => active) ?? [], [allCities]);

  const hasRoom = size.height - top - bottom >= ROOM_FOR_NAMES;
  const padding = useMemo(() => {
    const [side, end] = hasRoom ? [PIN_BOX.width / 2 + space.xs, PIN_BOX.height / 2] : [space.xxxl, space.lg];
    return {
      left: side,
      right: side,
      top: centred ? 0 : top + end,
      bottom: centred ? 0 : bottom + CREDITS_HEIGHT + end,
    };
  }, [top, bottom, centred, hasRoom]);
  const camera = useMapCamera({ points, size, padding, maxZoom: CLOSEST_FIT });
  const { view } = camera;

  const taken = [
    ...pins.map((pin) => ({ ...screenPointOf(pin, view), width: PIN_BOX.width - 24, height: PIN_BOX.height - 16 })),
    { x: size.width / 2, y: 0, width: size.width, height: 2 * top },
    { x: size.width / 2, y: size.height, width: size.width, height: 2 * (bottom + CREDITS_HEIGHT) },
  ];

  return (
    <>
      <MapCanvas
        ref={camera.canvas}
        initialView={camera.initialView}
        size={size}
        insets={{ top, bottom }}
        onDrag={() => camera.setIsFree(true)}
        onMoveStart={onMoveStart}
        onSettle={(settled) => {
          camera.setView(settled);
          onSettle?.(settled);
        }}
      >
        <BaseMap tileUrl={settings?.tileUrl} view={view} cities={cities} cityId={cityId} obstacles={{ taken, line }} />
        {view.zoom > OUTLINE_ZOOM &&
          cities.map((city) => <MapOutline key={city.id} points={city.serviceArea} color={mapColors.boundary} />)}
        <PinNamesContext value={hasRoom}>{children}</PinNamesContext>
        <RiderDot />
        {bookingId ? <CabMarker key={bookingId} bookingId={bookingId} onMove={camera.follow} /> : null}
      </MapCanvas>
      {settings?.credits.length > 0 && (
        <MapCredits credits={settings.credits} style={[styles.corner, { bottom: bottom + 2 }]} />
      )}
      {camera.isFree && (
        <IconButton
          floating
          icon={LocateFixed}
          color={colors.primary}
          label={t('map.recentre')}
          onPress={() => camera.setIsFree(false)}
          style={[styles.corner, { bottom: bottom + 48 }]}
        />
      )}
    </>
  );
}

/** A map that fills its parent and frames `points` clear of the `insets`, or if `centred` in its very middle. Names keep away from `pins` and the `line`. */
export function MapFrame({ style, ...props }) {
  const [size, setSize] = useState(null);

  function measure({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    // A screen under another measures as nothing on the web.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size?.height)) setSize({ width, height });
  }

  return (
    <View testID="map-frame" style={[styles.frame, style]} onLayout={measure}>
      {size && props.points.length > 0 && <SizedMap size={size} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.ground },
  corner: { position: 'absolute', right: space.lg },
});
