import { savedPlaceKey, sortSavedPlaces } from '@citycab/core/savedPlaces.js';
import { useQuery } from '@tanstack/react-query';
import { amend, KEPT_ON_PHONE, SELDOM_CHANGED } from '../../lib/queryClient';
import { api } from '../../services/api';
import { defineChange } from '../changes';

const KEY = ['savedPlaces'];

const urlOf = (name) => `/me/places/${encodeURIComponent(name)}`;
const isNamed = (saved, name) => savedPlaceKey(saved.name) === savedPlaceKey(name);
const replace = (name, replacements) =>
  amend(KEY, (places = []) => sortSavedPlaces([...places.filter((saved) => !isNamed(saved, name)), ...replacements]));

/** The query of the rider's `{name, place}`s, home and work first. */
export const useSavedPlaces = () =>
  useQuery({ ...KEPT_ON_PHONE, ...SELDOM_CHANGED, queryKey: KEY, queryFn: () => api.get('/me/places') });

export const savePlace = defineChange({
  name: 'savePlace',
  call: ({ name, place }) => ({ method: 'put', url: urlOf(name), data: place }),
  reread: async ({ name }) => (await api.get('/me/places')).find((saved) => isNamed(saved, name)),
  onAnswer: (saved) => replace(saved.name, [saved]),
});

export const removePlace = defineChange({
  name: 'removePlace',
  call: (name) => ({ method: 'delete', url: urlOf(name) }),
  onAnswer: (_, name) => replace(name, []),
});
