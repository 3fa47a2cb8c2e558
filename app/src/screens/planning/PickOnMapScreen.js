import { LIMITS } from '@citycab/core/limits.js';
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

/** Takes PlaceSearch's params. */
export function PickOnMapScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { field } = params;
  const pin = usePin(field);
  const choice = usePlaceChoice(params);
  const [name, setName] = useState('');
  const [isNaming, setIsNaming] = useState(false);
  const isUnserved = field === 'pickup' && !pin.city;

  function confirm() {
    const place = pin.place.data;
    // Under the rider's own name for it, the driver still needs ours.
    const named = name.trim() && { label: name.trim(), address: `${place.label}, ${place.address}` };
    const missing = choice.choose(field, { ...place, ...named });
    if (missing) navigation.popTo('PlaceSearch', { ...params, field: missing });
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
      <View aria-live="polite" style={styles.place}>
        {isUnserved ? (
          <Notice tone="danger" text={t('refusal.NOT_SERVICED')} />
        ) : (
          <QueryState query={pin.place} skeleton={<Skeleton height={52} />}>
            {(place) => (
              <ListRow testID="pinned" icon={iconOfPlace(place)} title={place.label} subtitle={place.address} />
            )}
          </QueryState>
        )}
      </View>
      <TextField
        label={t('places.pinName')}
        placeholder={t('places.pinNameExample')}
        value={name}
        onChangeText={setName}
        onFocus={() => setIsNaming(true)}
        onBlur={() => setIsNaming(false)}
        maxLength={LIMITS.placeLabel}
      />
    </MapScreen>
  );
}

// Room for a name of two lines, so that the map is not resized under the rider's finger.
const styles = StyleSheet.create({ place: { minHeight: 80, justifyContent: 'center' } });
