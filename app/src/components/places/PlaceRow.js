import { metresBetween } from '@citycab/core/geo.js';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { iconOfPlace } from '../../constants/placeIcons';
import { useLargeText } from '../../hooks/screenRoom';
import { formatDistance } from '../../utils/format';
import { matchedParts } from '../../utils/matchedParts';
import { placeAddress, placeName } from '../../utils/placeName';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';

const ROUGHLY_M = 10_000;

// As the crow flies, so decimals would promise too much.
const roughly = (metres) => (metres < ROUGHLY_M ? metres : Math.round(metres / 1000) * 1000);

/** A place to choose, with what matches `typed` in bold and its distance from `near`. */
export function PlaceRow({ place, typed, near, icon = iconOfPlace(place), ...props }) {
  const { t } = useTranslation();
  const hasRoom = !useLargeText();
  const title = typed
    ? matchedParts(placeName(place), typed).map(({ text, matched }, index) => (
        <AppText key={index} variant={matched ? 'strong' : 'body'} testID={matched ? 'match' : undefined}>
          {text}
        </AppText>
      ))
    : placeName(place);
  const address = placeAddress(place);
  const areaSubtitle = (
    <>
      {address ? `${address}\n` : null}
      <AppText variant="caption" color={colors.warningText}>
        {t('places.areaOnly')}
      </AppText>
    </>
  );

  return (
    <ListRow
      testID="place"
      icon={hasRoom ? icon : undefined}
      title={title}
      subtitle={place.match === 'area' ? areaSubtitle : address}
      right={
        Boolean(near && hasRoom) && (
          <AppText variant="caption" color={colors.textMuted}>
            {formatDistance(roughly(metresBetween(near, place)))}
          </AppText>
        )
      }
      {...props}
    />
  );
}
