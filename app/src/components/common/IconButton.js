import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, shadow } from '../../constants/layout';
import { Touchable } from './Touchable';

export function IconButton({ icon: Icon, floating, color = colors.text, style, ...props }) {
  return (
    <Touchable style={[styles.button, floating && styles.floating, style]} {...props}>
      <Icon size={22} color={props.disabled ? colors.borderStrong : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  floating: { width: 48, height: 48, backgroundColor: colors.surface, ...shadow.raised },
});
