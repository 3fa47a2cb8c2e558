import { useIsFocused } from '@react-navigation/native';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { CurrentLocationRow } from '../../components/places/CurrentLocationRow';
import { PlaceInput } from '../../components/places/PlaceInput';
import { PlaceResults } from '../../components/places/PlaceResults';
import { RecentPlaces } from '../../components/places/RecentPlaces';
import { RouteBox } from '../../components/places/RouteBox';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { usePlaceChoice } from '../../hooks/usePlaceChoice';
import { useRiderPickup } from '../../hooks/useRiderPickup';
import { useDraftStore } from '../../store/draftStore';
import { useRiderPosition } from '../../store/locationStore';
import { useRecentPlacesStore } from '../../store/recentPlacesStore';
import { usePlaceSearch } from '../../store/resources/places';

/** Params: the `field` to fill first, and `alone` and `next` as in usePlaceChoice. */
export function PlaceSearchScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { field, alone } = params;
  const draft = useDraftStore();
  const isFocused = useIsFocused();
  const recent = useRecentPlacesStore((store) => store.places);
  const position = useRiderPosition((location) => location.position);
  const choice = usePlaceChoice(params);
  useRiderPickup();

  // Text belongs to the field that it was typed in; the other shows its place.
  const [typing, setTyping] = useState(null);
  const text = typing?.field === field ? typing.text : null;
  const typed = text?.trim() ?? '';
  const near = draft.pickup ?? position ?? draft.drop;
  const search = usePlaceSearch(typed, { near, preferTowns: draft.tripType === 'outstation' && field === 'drop' });

  function edit(other) {
    setTyping(null);
    navigation.setParams({ field: other });
  }

  function choose(place, options) {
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
      value={(name === field ? text : null) ?? draft[name]?.label ?? ''}
      onFocus={() => name !== field && edit(name)}
      onChangeText={(changed) => setTyping({ field: name, text: changed })}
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
        {typed !== '' && <PlaceResults search={search} typed={typed} near={near} onChoose={choose} />}
        {typed === '' && field === 'pickup' && (
          <CurrentLocationRow onChoose={(place) => choose(place, { isHere: true })} />
        )}
        <ListRow icon={MapPinned} title={t('places.onMap')} onPress={() => navigation.navigate('PickOnMap', params)} />
        {typed === '' && (
          <>
            <AppText variant="label" color={colors.textMuted} style={styles.section}>
              {t(recent.length > 0 ? 'places.recent' : 'places.hint')}
            </AppText>
            <RecentPlaces places={recent} onChoose={choose} />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  box: { margin: space.lg, marginBottom: space.sm, borderColor: colors.primary, backgroundColor: colors.surface },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  section: { marginTop: space.md, marginBottom: space.xs },
});
