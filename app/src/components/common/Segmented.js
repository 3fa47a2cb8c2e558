import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function Segmented({ label, options, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            label={option.spoken}
            onPress={() => onChange(option.value)}
            style={[styles.segment, option.style, selected && styles.selected]}
          >
            <AppText variant="label" color={selected ? colors.onPrimary : colors.text} center>
              {option.label}
            </AppText>
            {option.detail ? (
              <AppText variant="caption" color={selected ? colors.onPrimary : colors.textMuted} center>
                {option.detail}
              </AppText>
            ) : null}
          </Touchable>
        );
      })}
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
