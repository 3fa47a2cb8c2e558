import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const Segment = memo(function Segment({ value, label, detail, spoken, style, selected, onChange, Target }) {
  return (
    <Target
      role="radio"
      aria-checked={selected}
      label={spoken}
      onPress={() => onChange(value)}
      style={[styles.segment, style, selected && styles.selected]}
    >
      <AppText variant="label" color={selected ? colors.onPrimary : colors.text} center>
        {label}
      </AppText>
      {detail ? (
        <AppText variant="caption" color={selected ? colors.onPrimary : colors.textMuted} center>
          {detail}
        </AppText>
      ) : null}
    </Target>
  );
});

export function Segmented({ label, options, value, onChange, style, Target = Touchable }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => (
        <Segment key={option.value} {...option} selected={option.value === value} onChange={onChange} Target={Target} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.xl, backgroundColor: colors.fill },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
  },
  selected: { backgroundColor: colors.primary },
});
