import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from '../../services/api';

const PAUSE_MS = 150;

const continues = (a, b) => a.startsWith(b) || b.startsWith(a);

/** Places for `text`. Answers are filed under the text that asked, so a late one never replaces a newer one. */
export function usePlaceSearch(text, { near, preferTowns }) {
  const [pausedOn, setPausedOn] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setPausedOn(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  // To about a kilometre: enough for ranking, and a walking rider does not search anew with every step.
  const params = {
    q: text,
    lat: near?.lat.toFixed(2),
    lng: near?.lng.toFixed(2),
    prefer: preferTowns ? 'towns' : undefined,
  };
  return useQuery({
    queryKey: ['places', params],
    queryFn: ({ signal }) => api.get('/places', { params, signal }),
    enabled: text !== '' && text === pausedOn,
    staleTime: Infinity,
    // While a word is being typed on or rubbed out, its earlier places stay instead of blinking.
    placeholderData: (places, query) =>
      places?.length > 0 && continues(query.queryKey[1].q, text) ? places : undefined,
  });
}

// To about a metre, so that a phone lying still asks once.
const rounded = (degrees) => Number(degrees.toFixed(5));

/** The Place at a point: the server's name for it, at exactly that point. */
export function usePlaceAt(point) {
  const params = point && { lat: rounded(point.lat), lng: rounded(point.lng) };
  return useQuery({
    queryKey: ['placeAt', params],
    queryFn: async ({ signal }) => ({ ...(await api.get('/places/reverse', { params, signal })), ...params }),
    enabled: Boolean(point),
    staleTime: Infinity,
  });
}

const NONE = [];

/** A city's best-known places. Without them the map is plainer, but still right. */
export function useMapLabels(cityId) {
  const { data = NONE } = useQuery({
    queryKey: ['mapLabels', cityId],
    queryFn: ({ signal }) => api.get('/places/labels', { params: { cityId }, signal }),
    enabled: Boolean(cityId),
    staleTime: Infinity,
  });
  return data;
}
