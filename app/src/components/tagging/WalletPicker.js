import { useTranslation } from 'react-i18next';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

export function WalletPicker({ wallets, value, onChange }) {
  const { t } = useTranslation();
  return (
    <Section title={t('tagRide.payFrom')}>
      <Row wrap role="radiogroup" aria-label={t('tagRide.payFrom')}>
        {wallets.map(({ id, provider }) => (
          <Chip key={id} label={provider} selected={id === value} onPress={() => onChange(id)} />
        ))}
      </Row>
    </Section>
  );
}
