import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { useDraftStore } from '../../store/draftStore';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { RouteBox } from './RouteBox';

/** The draft's pickup, and its drop unless `pickupOnly`. A tap on either changes it. */
export function DraftRoute({ pickupOnly = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useDraftStore();

  function renderField(field) {
    const text = draft[field]?.label ?? t(`places.placeholder.${field}`);
    return (
      <Touchable
        label={t('places.change', { field: t(`places.field.${field}`), place: text })}
        onPress={() => navigation.navigate('PlaceSearch', { field, alone: pickupOnly })}
        style={styles.field}
      >
        <AppText variant="strong" color={draft[field] ? colors.text : colors.textMuted}>
          {text}
        </AppText>
      </Touchable>
    );
  }

  const fields = pickupOnly ? ['pickup'] : ['pickup', 'drop'];
  return <RouteBox fields={fields} renderField={renderField} onSwap={draft.swapPlaces} />;
}

const styles = StyleSheet.create({ field: { justifyContent: 'center', paddingVertical: space.xs } });
