import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';

/** The problems that the rider has reported on a trip, each with its reply. */
export function Reports({ problems = [] }) {
  const { t } = useTranslation();
  return problems.map(({ id, kind, text, reply }) => (
    <Section key={id} title={t('problem.reported', { kind: t(`problem.kind.${kind}`) })}>
      {text ? <AppText color={colors.textMuted}>{text}</AppText> : null}
      <Notice tone={reply ? 'success' : 'info'} text={reply ? t('problem.reply', { reply }) : t('problem.waiting')} />
    </Section>
  ));
}
