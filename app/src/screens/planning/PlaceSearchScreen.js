import { withoutUnusable } from '@citycab/core/typedText.js';
import { useIsFocused } from '@react-navigation/native';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { CurrentLocationRow } from '../../components/places/CurrentLocationRow';
import { KnownPlaces } from '../../components/places/KnownPlaces';
import { PlaceInput } from '../../components/places/PlaceInput';
import { PlaceResults } from '../../components/places/PlaceResults';
import { RouteBox } from '../../components/places/RouteBox';
import { SavedPlaceChoices } from '../../components/places/SavedPlaceChoices';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { usePlaceChoice } from '../../hooks/usePlaceChoice';
import { useRiderPickup } from '../../hooks/useRiderPickup';
import { useDraftStore } from '../../store/draftStore';
import { useRiderPosition } from '../../store/locationStore';
import { usePlaceSearch } from '../../store/resources/places';
import { placeName } from '../../utils/placeName';
import { typedAddress } from '../../utils/typedAddress';

/**
 * Params: the `field` to fill first, and `alone`, `next` and `returnTo` as in usePlaceChoice. With `returnTo`, the params
 * `near` and `tripType` stand in for the draft's.
 */
export function PlaceSearchScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { field, alone, returnTo } = params;
  const draft = useDraftStore();
  const trip = returnTo ? { tripType: params.tripType } : draft;
  const isFocused = useIsFocused();
  const position = useRiderPosition((location) => location.position);
  const choice = usePlaceChoice(params);
  useRiderPickup();

  // Text belongs to the field that it was typed in; the other shows its place.
  const [typing, setTyping] = useState(null);
  const text = typing?.field === field ? typing.text : null;
  const typed = text?.trim() ?? '';
  const near = params.near ?? trip.pickup ?? position ?? trip.drop;
  const search = usePlaceSearch(typed, { near, preferTowns: trip.tripType === 'outstation' && field !== 'pickup' });

  function edit(other) {
    setTyping(null);
    navigation.setParams({ field: other });
  }

  const pickOnMap = (area) => navigation.navigate('PickOnMap', { ...params, area, address: typedAddress(typed, area) });

  function choose(place, options) {
    if (place.match === 'area') return pickOnMap(place);
    const missing = choice.choose(field, place, options);
    if (missing) edit(missing);
  }

  function swap() {
    draft.swapPlaces();
    edit(['pickup', 'drop'].find((name) => !useDraftStore.getState()[name]) ?? field);
  }

  const renderField = (name) => (
    <PlaceInput
      field={name}
      active={name === field && isFocused}
      value={(name === field ? text : null) ?? placeName(trip[name]) ?? ''}
      onFocus={() => name !== field && edit(name)}
      onChangeText={(changed) => setTyping({ field: name, text: withoutUnusable(changed) })}
    />
  );
  const isComplete = !alone && draft.pickup && draft.drop && text === null;

  return (
    <Screen
      title={t(`places.title.${field}`)}
      scroll={false}
      padded={false}
      footer={isComplete && <Button title={t('common.continue')} onPress={choice.finish} />}
    >
      <RouteBox
        fields={alone ? [field] : ['pickup', 'drop']}
        renderField={renderField}
        onSwap={swap}
        style={styles.box}
      />
      <ScrollView contentContainerStyle={styles.list} keyboardShouldPersistTaps="handled" tabIndex={0}>
        {typed === '' && ['pickup', 'saved'].includes(field) && (
          <CurrentLocationRow onChoose={(place) => choose(place, { isHere: true })} />
        )}
        {field !== 'saved' && <SavedPlaceChoices typed={typed} onChoose={choose} />}
        {typed !== '' && <PlaceResults search={search} typed={typed} near={near} onChoose={choose} />}
        <ListRow icon={MapPinned} title={t('places.onMap')} onPress={() => pickOnMap()} />
        {typed === '' && <KnownPlaces canManage={!returnTo} onChoose={choose} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  box: { margin: space.lg, marginBottom: space.sm, borderColor: colors.primary, backgroundColor: colors.surface },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
