import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '../../constants/layout';
import { moodOf, tagsFor } from '../../utils/ratingTags';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';

export function TagPicker({ stars, value, onChange }) {
  const { t } = useTranslation();
  const question = t(`rateTrip.ask.${moodOf(stars)}`);
  const toggle = (tag) => onChange(value.includes(tag) ? value.filter((other) => other !== tag) : [...value, tag]);

  return (
    <View role="group" aria-label={question} style={{ gap: space.sm }}>
      <AppText variant="label">{question}</AppText>
      <Row wrap>
        {tagsFor(stars).map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={t(`rateTrip.tag.${tag}`)}
            selected={value.includes(tag)}
            onPress={() => toggle(tag)}
          />
        ))}
      </Row>
    </View>
  );
}
