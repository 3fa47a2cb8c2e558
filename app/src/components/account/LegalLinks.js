import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { size, space } from '../../constants/layout';
import { useConfig } from '../../store/resources/service';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

const PAGES = ['termsUrl', 'privacyUrl'];

/** The operator's terms and privacy policy, where it has them. */
export function LegalLinks({ color = colors.primaryDark }) {
  const { t } = useTranslation();
  const company = useConfig().data?.company;
  const pages = PAGES.filter((page) => company?.[page]);
  if (pages.length === 0) return null;

  return (
    <Row wrap gap={0} style={styles.links}>
      {pages.map((page) => (
        <Touchable key={page} role="link" style={styles.link} onPress={() => openURL(company[page])}>
          <AppText variant="label" color={color} style={styles.words}>
            {t(`help.${page}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
  link: { minHeight: size.target, justifyContent: 'center', paddingHorizontal: space.md },
  words: { textDecorationLine: 'underline' },
});
