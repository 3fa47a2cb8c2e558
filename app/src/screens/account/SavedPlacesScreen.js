import { LIMITS } from '@citycab/core/limits.js';
import { USUAL_PLACES } from '@citycab/core/savedPlaces.js';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { QueryState } from '../../components/common/QueryState';
import { RefusalNotice } from '../../components/common/RefusalNotice';
import { Screen } from '../../components/common/Screen';
import { PlaceNameForm } from '../../components/places/PlaceNameForm';
import { SavedPlaceCard } from '../../components/places/SavedPlaceCard';
import { colors } from '../../constants/colors';
import { useChange } from '../../store/changes';
import { removePlace, savePlace, useSavedPlaces } from '../../store/resources/savedPlaces';
import { savedPlaceLook } from '../../utils/savedPlaceLook';

/**
 * Its params are what is being edited: the `name` that a place is being found for, the place `chosen` in place search,
 * or the saved place that the rider is `renaming`.
 */
export function SavedPlacesScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { name, chosen, renaming } = params ?? {};
  const query = useSavedPlaces();
  const save = useChange(savePlace);
  // A rename saves the new name first, so that a failure half way loses nothing.
  const dropOldName = useChange(removePlace);
  const edit = (what) => navigation.replaceParams(what);

  const { run } = save;
  useEffect(() => {
    if (!chosen || !name) return;
    navigation.replaceParams({});
    run({ name, place: chosen.place });
  }, [chosen, name, navigation, run]);

  function find(saved) {
    edit({ name: saved.name });
    navigation.push('PlaceSearch', { field: 'saved', alone: true, returnTo: 'SavedPlaces', near: saved.place });
  }

  function onNamed(oldName) {
    edit({});
    if (oldName) dropOldName.run(oldName);
  }

  function renderPlaces(places) {
    const savedNames = places.map((saved) => saved.name);
    const naming = renaming ?? (chosen && !name ? chosen : null);
    if (naming) {
      const form = { place: naming.place, oldName: naming.name, savedNames };
      return <PlaceNameForm {...form} onSaved={onNamed} onCancel={() => edit({})} />;
    }
    const isFull = places.length >= LIMITS.savedPlaces;
    const unset = isFull ? [] : USUAL_PLACES.filter((usual) => !savedNames.includes(usual));
    return (
      <>
        {unset.map((usual) => (
          <Card key={usual}>
            <ListRow
              icon={savedPlaceLook(usual).icon}
              title={t(`savedPlaces.add.${usual}`)}
              disabled={save.busy}
              onPress={() => find({ name: usual })}
            />
          </Card>
        ))}
        {places.map((saved) => (
          <SavedPlaceCard
            key={saved.name}
            saved={saved}
            onMove={() => find(saved)}
            onRename={() => edit({ renaming: saved })}
          />
        ))}
        <Button
          variant="secondary"
          icon={Plus}
          title={t('savedPlaces.add.other')}
          busy={save.busy}
          disabledReason={isFull && t('savedPlaces.full', { count: LIMITS.savedPlaces })}
          onPress={() => find({})}
        />
      </>
    );
  }

  return (
    <Screen title={t('savedPlaces.title')}>
      <AppText color={colors.textMuted}>{t('savedPlaces.explanation')}</AppText>
      <RefusalNotice error={save.error} onRetry={save.retry} />
      <RefusalNotice error={dropOldName.error} onRetry={dropOldName.retry} />
      <QueryState query={query}>{renderPlaces}</QueryState>
    </Screen>
  );
}
