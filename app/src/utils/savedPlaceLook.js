import { savedPlaceKey, USUAL_PLACES } from '@citycab/core/savedPlaces.js';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import Star from 'lucide-react-native/icons/star';
import { i18n } from '../i18n';

const ICONS = { home: House, work: Briefcase };

/** The `icon` and the `title` of the saved place of this name. */
export const savedPlaceLook = (name) =>
  USUAL_PLACES.includes(name)
    ? { icon: ICONS[name], title: i18n.t(`savedPlaces.usual.${name}`) }
    : { icon: Star, title: name };

/** A typed name as it is kept. The word for Home or Work in the rider's language means that place. */
export const nameToSave = (typed) =>
  USUAL_PLACES.find((name) => savedPlaceKey(savedPlaceLook(name).title) === savedPlaceKey(typed)) ?? typed.trim();
