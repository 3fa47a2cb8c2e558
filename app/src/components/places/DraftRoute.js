import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { useDraftStore } from '../../store/draftStore';
import { placeName } from '../../utils/placeName';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { DriverNote } from './DriverNote';
import { RouteBox } from './RouteBox';

/** The draft's pickup, and its drop unless `pickupOnly`. A tap on either changes it. */
export function DraftRoute({ pickupOnly = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useDraftStore();

  function renderField(field) {
    const place = draft[field];
    const text = placeName(place) ?? t(`places.placeholder.${field}`);
    const hasNote = field === 'pickup' && Boolean(place?.note);
    return (
      <Row gap={0}>
        <Touchable
          label={t('places.change', { field: t(`places.field.${field}`), place: text })}
          onPress={() => navigation.navigate('PlaceSearch', { field, alone: pickupOnly })}
          style={styles.field}
        >
          <AppText variant="strong" color={place ? colors.text : colors.textMuted}>
            {text}
          </AppText>
          {hasNote && (
            <AppText variant="caption" color={colors.textMuted} numberOfLines={1}>
              {place.note}
            </AppText>
          )}
        </Touchable>
        {field === 'pickup' && Boolean(place) && <DriverNote />}
      </Row>
    );
  }

  const fields = pickupOnly ? ['pickup'] : ['pickup', 'drop'];
  return <RouteBox fields={fields} renderField={renderField} onSwap={draft.swapPlaces} />;
}

const styles = StyleSheet.create({ field: { flex: 1, justifyContent: 'center', paddingVertical: space.xs } });
