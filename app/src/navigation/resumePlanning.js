import { TRIP_TYPES } from '@citycab/core/kinds.js';
import { useDraftStore } from '../store/draftStore';
import { setupScreenFor } from '../utils/setupScreenFor';

const PLANNING = [...TRIP_TYPES.map(setupScreenFor), 'Schedule', 'Confirm'];

/** Notes how far a ride for later has got. A ride for now needs no note: its search is on the server. */
export function notePlanning(state) {
  const names = state?.routes.map(({ name }) => name) ?? [];
  const screens = names.includes('Schedule') ? names.filter((name) => PLANNING.includes(name)) : [];
  if (screens.join() !== useDraftStore.getState().screens.join()) useDraftStore.setState({ screens });
}

/** The navigator's first state, if the app was closed while a ride for later was being planned. */
export function resumedPlanning() {
  const { screens } = useDraftStore.getState();
  return screens.length > 0 ? { routes: ['Home', ...screens].map((name) => ({ name })) } : undefined;
}
