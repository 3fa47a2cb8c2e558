// react-native-maps 1.27 on Android keeps its own list of a map's children, and keeps it right only while they are
// added at the end and the map is on screen. These hooks see to both, and do nothing on iOS.
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useLayoutEffect, useMemo, useReducer, useState } from 'react';
import { AppState, Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';
const Rounds = createContext(null);

const useCounter = () => useReducer((count) => count + (IS_ANDROID ? 1 : 0), 0);

/** A key that changes when the map is seen again: it missed removals meanwhile, and its lines are back at their first points. */
export function useMapKey() {
  const isFocused = useIsFocused();
  const [key, renew] = useCounter();
  useLayoutEffect(() => (isFocused ? undefined : renew), [isFocused, renew]);
  useEffect(() => {
    const watching = AppState.addEventListener('change', (state) => state === 'active' && renew());
    return () => watching.remove();
  }, [renew]);
  return key;
}

export function DrawnInRounds({ children }) {
  const [round, nextRound] = useCounter();
  return <Rounds value={useMemo(() => ({ round, nextRound }), [round, nextRound])}>{children}</Rounds>;
}

/**
 * One child of the map. Inserted before others it would overwrite a sibling, and a marker is not drawn again for a
 * new text. So when one comes, or its `look` changes, all of them are removed and added again in order.
 */
export function MapChild({ as: Native, look, ...props }) {
  const { round, nextRound } = useContext(Rounds);
  const [cameIn] = useState(round);
  useLayoutEffect(nextRound, [look, nextRound]);
  return IS_ANDROID && round === cameIn ? null : <Native key={round} {...props} />;
}
