import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Segmented } from '../common/Segmented';

const MODES = ['now', 'later'];

/** What the class cards ask for, beside the choice of now or later. */
export function ModeRow({ draft }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <AppText variant="label" color={colors.textMuted} style={styles.prompt}>
        {t(`plan.classes.${draft.mode}`)}
      </AppText>
      <Segmented
        label={t('plan.when')}
        options={MODES.map((value) => ({ value, label: t(`plan.mode.${value}`) }))}
        value={draft.mode}
        onChange={draft.setMode}
        style={styles.modes}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, flexBasis: 120 },
  modes: { minWidth: 144, maxWidth: '100%' },
});
