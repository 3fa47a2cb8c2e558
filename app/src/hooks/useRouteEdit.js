import { LIMITS } from '@citycab/core/limits.js';
import { useRoute } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

function withPlace({ drop, stops }, { field, place }) {
  return field === 'drop' ? { drop: place, stops } : { drop, stops: [...stops, place].slice(0, LIMITS.stops) };
}

/** A booking's `{drop, stops}` as the rider edits them. Place search hands its choice back as the `chosen` param. */
export function useRouteEdit({ drop, stops }) {
  const { chosen } = useRoute().params;
  const booked = { drop, stops };
  const [route, setRoute] = useState(booked);
  const [taken, setTaken] = useState(chosen);
  if (chosen !== taken) {
    setTaken(chosen);
    setRoute(withPlace(route, chosen));
  }

  return {
    route,
    isChanged: replaceEqualDeep(booked, route) !== booked,
    setStops: (others) => setRoute({ ...route, stops: others }),
  };
}
