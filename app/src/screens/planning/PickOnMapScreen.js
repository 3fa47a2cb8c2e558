import { LIMITS } from '@citycab/core/limits.js';
import { withoutUnusable } from '@citycab/core/typedText.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { QueryState } from '../../components/common/QueryState';
import { Skeleton } from '../../components/common/Skeleton';
import { TextField } from '../../components/common/TextField';
import { CentrePin } from '../../components/map/CentrePin';
import { MapFrame } from '../../components/map/MapFrame';
import { MapScreen } from '../../components/plan/MapScreen';
import { placeColors } from '../../constants/mapColors';
import { iconOfPlace } from '../../constants/placeIcons';
import { usePin } from '../../hooks/usePin';
import { usePlaceChoice } from '../../hooks/usePlaceChoice';
import { placeAddress, placeName } from '../../utils/placeName';

/** Takes PlaceSearch's params, with the `address` that was typed there and the `area` to start in, if any. */
export function PickOnMapScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { area, address, ...asked } = params;
  const { field } = asked;
  const pin = usePin(params);
  const choice = usePlaceChoice(params);
  const [text, setText] = useState(address ?? '');
  const [isNaming, setIsNaming] = useState(false);
  const isUnserved = field === 'pickup' && !pin.city;

  function confirm() {
    const place = pin.place.data;
    const typed = text.trim();
    // Under the rider's own name for it, the driver still needs ours.
    const own = address ? { address: typed } : { label: typed, address: `${place.label}, ${place.address}` };
    const missing = choice.choose(field, { ...place, ...(typed && own) });
    if (missing) navigation.popTo('PlaceSearch', { ...asked, field: missing });
  }

  return (
    <MapScreen
      title={t('places.moveMap')}
      // The keyboard needs the room.
      mapShare={isNaming ? 0 : 1 / 3}
      renderMap={(insets) => (
        <>
          <MapFrame
            points={pin.start}
            centred
            cityId={pin.city?.id}
            insets={insets}
            onMoveStart={pin.lift}
            onSettle={pin.drop}
          />
          <CentrePin color={placeColors[field]} lifted={pin.isLifted} />
        </>
      )}
      footer={
        <Button
          title={t(`places.confirm.${field}`)}
          disabled={pin.isLifted || !pin.place.data || isUnserved}
          onPress={confirm}
        />
      }
    >
      {area && <Notice tone="warning" text={t('places.pinInArea')} />}
      <View aria-live="polite" style={styles.place}>
        {isUnserved ? (
          <Notice tone="danger" text={t('refusal.NOT_SERVICED')} />
        ) : (
          <QueryState query={pin.place} skeleton={<Skeleton height={52} />}>
            {(place) => (
              <ListRow
                testID="pinned"
                icon={iconOfPlace(place)}
                title={placeName(place)}
                subtitle={placeAddress(place)}
              />
            )}
          </QueryState>
        )}
      </View>
      <TextField
        label={t(address ? 'places.pinAddress' : 'places.pinName')}
        placeholder={address ? undefined : t('places.pinNameExample')}
        value={text}
        onChangeText={(typed) => setText(withoutUnusable(typed))}
        onFocus={() => setIsNaming(true)}
        onBlur={() => setIsNaming(false)}
        maxLength={address ? LIMITS.placeAddress : LIMITS.placeLabel}
      />
    </MapScreen>
  );
}

// Room for a name of two lines, so that the map is not resized under the rider's finger.
const styles = StyleSheet.create({ place: { minHeight: 80, justifyContent: 'center' } });
