import { space } from '../../constants/layout';
import { AppText } from './AppText';
import { Card } from './Card';

export const Section = ({ title, children }) => (
  <Card style={{ gap: space.sm }}>
    <AppText variant="heading" role="heading">
      {title}
    </AppText>
    {children}
  </Card>
);
