import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, size, space } from '../../constants/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

function Mark({ selected }) {
  if (selected === undefined) return <ChevronRight size={20} color={colors.textMuted} />;
  return selected ? <CircleCheck size={22} color={colors.primary} /> : <Circle size={22} color={colors.borderStrong} />;
}

/** A row of a list. With `onPress` it is a button, and with `selected` as well, one of a set of choices. */
export function ListRow({ icon: Icon, tint = colors.primary, title, subtitle, right, selected, style, ...props }) {
  const content = (
    <>
      {Icon && (
        <View style={styles.icon}>
          <Icon size={20} color={tint} />
        </View>
      )}
      <View style={styles.words}>
        <AppText variant="strong" color={props.disabled ? colors.textMuted : undefined}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={colors.textMuted}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {right ?? (props.onPress && <Mark selected={selected} />)}
    </>
  );

  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[styles.row, style]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  words: { flex: 1 },
});
