import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Touchable } from '../common/Touchable';

const CHEVRON = <ChevronDown size={20} color={colors.primaryDark} />;

/** Under the last card: the count of those `folded` away, and what may yet come. */
export const ListEnd = memo(function ListEnd({ folded, driversAsked, onUnfold, onGuide }) {
  const { t } = useTranslation();
  return (
    <View style={styles.end}>
      {folded > 0 && (
        <Touchable aria-expanded={false} onPress={onUnfold} style={styles.fold}>
          <View style={styles.words}>
            <AppText variant="strong" color={colors.primaryDark}>
              {t('offers.folded', { count: folded })}
            </AppText>
            <AppText variant="caption" color={colors.textMuted}>
              {t('offers.whyFolded')}
            </AppText>
          </View>
          {CHEVRON}
        </Touchable>
      )}
      <AppText variant="caption" color={colors.textMuted} center>
        {t(driversAsked > 0 ? 'offers.askedMoreMayCome' : 'offers.moreMayCome', { count: driversAsked })}
      </AppText>
      {onGuide && <Button compact variant="ghost" title={t('offers.guide.title')} onPress={onGuide} />}
    </View>
  );
});

const styles = StyleSheet.create({
  end: { paddingHorizontal: space.md },
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.fill,
  },
  words: { flex: 1 },
});
