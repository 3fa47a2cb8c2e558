import { LIMITS } from '@citycab/core/limits.js';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { formatMoney } from '../../utils/format';
import { RefusalNotice } from '../common/RefusalNotice';
import { TextField } from '../common/TextField';

export function PromoField({ value, onChange, check: { promo, checking, invalid, unanswered, recheck }, disabled }) {
  const { t } = useTranslation();
  const applied = promo && t('confirm.promoApplied', { ...promo, cap: formatMoney(promo.maxDiscount) });

  return (
    <>
      <TextField
        label={t('confirm.promoCode')}
        placeholder={t('confirm.optional')}
        value={value}
        onChangeText={onChange}
        readOnly={disabled}
        maxLength={LIMITS.promoCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        error={invalid ? t('refusal.PROMO_INVALID') : undefined}
        hint={checking ? t('confirm.checkingCode') : applied}
        right={
          promo && (
            <View style={styles.tick}>
              <CircleCheck size={20} color={colors.successText} />
            </View>
          )
        }
      />
      <RefusalNotice error={unanswered} onRetry={recheck} />
    </>
  );
}

const styles = StyleSheet.create({ tick: { paddingRight: space.lg } });
