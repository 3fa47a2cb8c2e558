import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Row';

const TONES = {
  info: { fill: colors.primaryTint, ink: colors.primaryDark, icon: Info },
  success: { fill: colors.successTint, ink: colors.successText, icon: CircleCheck },
  warning: { fill: colors.warningTint, ink: colors.warningText, icon: CircleAlert },
  danger: { fill: colors.dangerTint, ink: colors.dangerText, icon: CircleAlert },
};

export function Notice({ tone = 'info', icon, text, action, style }) {
  const { fill, ink } = TONES[tone];
  const Icon = icon ?? TONES[tone].icon;

  return (
    <View style={[styles.notice, { backgroundColor: fill }, style]}>
      <Row style={styles.message}>
        <View>
          <Icon size={18} color={ink} />
        </View>
        <AppText variant="label" color={ink} role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
          {text}
        </AppText>
      </Row>
      {action && <Button compact variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  action: { maxWidth: '100%' },
});
