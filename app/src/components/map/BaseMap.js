import { UrlTile } from 'react-native-maps';
import { MapChild } from './androidRedraws';

/** A phone's map brings its own streets and names. The operator's tiles, if any, go over them. */
export function BaseMap({ tileUrl }) {
  return tileUrl ? <MapChild as={UrlTile} urlTemplate={tileUrl} zIndex={-1} shouldReplaceMapContent /> : null;
}
