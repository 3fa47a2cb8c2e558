import { LIMITS } from '@citycab/core/limits.js';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, size, space } from '../../constants/layout';
import { formatMoney } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { fieldStyles } from '../common/fieldStyles';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';

function verdictOn({ promo, invalid, reason, unanswered }, t) {
  if (promo) {
    const text = t('confirm.promoApplied', { ...promo, cap: formatMoney(promo.maxDiscount) });
    return { text, color: colors.successText, role: 'status' };
  }
  if (!invalid && !unanswered) return null;
  const text = invalid ? t([`confirm.promoRefused.${reason}`, 'refusal.PROMO_INVALID']) : t('confirm.promoUnchecked');
  return { text, color: colors.dangerText, role: 'alert' };
}

/** A row as tall as its neighbours, so that all the choices fit the first screen. */
export function PromoField({ value, onChange, check, disabled }) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const verdict = verdictOn(check, t);

  return (
    <View>
      <Row gap={space.md} style={styles.row}>
        <View style={styles.icon}>
          <TicketPercent size={20} color={colors.primary} />
        </View>
        <View style={[fieldStyles.box, styles.box, focused && fieldStyles.focused, check.invalid && fieldStyles.wrong]}>
          <TextInput
            aria-label={t('confirm.promoCode')}
            aria-invalid={check.invalid}
            placeholder={t('confirm.promoCode')}
            placeholderTextColor={colors.textMuted}
            value={value}
            onChangeText={onChange}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            readOnly={disabled}
            maxLength={LIMITS.promoCode}
            maxFontSizeMultiplier={2}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            style={[fieldStyles.input, styles.input]}
          />
          {value !== '' && (
            <IconButton
              icon={X}
              color={colors.textMuted}
              label={t('confirm.removeCode')}
              disabled={disabled}
              onPress={() => onChange('')}
            />
          )}
        </View>
      </Row>
      {verdict && (
        <AppText variant="caption" color={verdict.color} role={verdict.role} style={styles.verdict}>
          {verdict.text}
        </AppText>
      )}
      {check.unanswered && (
        <Row wrap style={styles.verdict}>
          <Button compact variant="secondary" title={t('common.retry')} onPress={() => check.recheck()} />
          <Button compact variant="ghost" title={t('confirm.withoutCode')} onPress={() => onChange('')} />
        </Row>
      )}
    </View>
  );
}

const ICON = 40;

const styles = StyleSheet.create({
  row: { minHeight: size.button },
  icon: {
    width: ICON,
    height: ICON,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  box: { flex: 1, minHeight: size.target },
  input: { flex: 1, minHeight: size.target, paddingHorizontal: space.md },
  verdict: { marginLeft: ICON + space.md, marginBottom: space.xs },
});
