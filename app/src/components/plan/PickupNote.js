import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import { useCity } from '../../store/resources/service';
import { Notice } from '../common/Notice';

/** The operator's note on the pickup of a `route` (a quote or a booking), in the rider's language if it was given in it. */
export function PickupNote({ route: { cityId, pickupNote } }) {
  const { language } = useTranslation().i18n;
  const translated = useCity(cityId)?.translatedNotes?.find(({ en }) => en === pickupNote);
  return pickupNote ? <Notice icon={Signpost} text={translated?.[language] ?? pickupNote} /> : null;
}
