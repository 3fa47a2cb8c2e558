import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { MapText } from './MapText';

/** As much of the credits as fits on a line, and all of them on a tap. */
export function MapCredits({ credits, style }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={[styles.target, style]}>
        <MapText color={colors.textMuted} numberOfLines={1} style={styles.line}>
          {`${t('map.credits')}: ${credits.join(' · ')}`}
        </MapText>
      </Touchable>
      <Sheet visible={open} onClose={() => setOpen(false)} title={t('map.credits')}>
        {credits.map((credit) => (
          <AppText key={credit}>{credit}</AppText>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '50%', justifyContent: 'flex-end' },
  line: { fontSize: 9, paddingHorizontal: space.xs, borderRadius: radius.sm, backgroundColor: '#FFFFFFE6' },
});
