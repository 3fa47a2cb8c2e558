import { CommonActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useDraftStore } from '../store/draftStore';
import { useRecentPlacesStore } from '../store/recentPlacesStore';

const CHOOSING_SCREENS = ['PlaceSearch', 'PickOnMap'];

/**
 * Takes a place for the draft. When nothing more is wanted (one place if `alone`, else a pickup and a drop) it leaves
 * for the `next` screen, or the one that asked; otherwise `choose` returns the field that is still empty.
 * With `returnTo`, the draft is left alone, and that screen gets the param `chosen: {field, place}`.
 */
export function usePlaceChoice({ alone, next, returnTo }) {
  const navigation = useNavigation();
  const finished = useRef(false);

  function finish() {
    if (finished.current) return;
    finished.current = true;
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => !CHOOSING_SCREENS.includes(name));
      if (next) routes.push({ name: next });
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  function choose(field, { match, ...place }, { isHere = false } = {}) {
    // A second tap while the screen slides away would add a stop twice.
    if (finished.current) return undefined;
    if (!isHere) useRecentPlacesStore.getState().remember(place);
    if (returnTo) {
      finished.current = true;
      navigation.popTo(returnTo, { chosen: { field, place } }, { merge: true });
      return undefined;
    }
    useDraftStore.getState().setPlace(field, place);
    if (isHere) useDraftStore.setState({ pickupFollowsRider: true });

    const missing = alone ? undefined : ['pickup', 'drop'].find((name) => !useDraftStore.getState()[name]);
    if (!missing) finish();
    return missing;
  }

  return { choose, finish };
}
