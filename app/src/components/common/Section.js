import { AppText } from './AppText';
import { Card } from './Card';

export const Section = ({ title, children }) => (
  <Card>
    <AppText variant="heading" role="heading">
      {title}
    </AppText>
    {children}
  </Card>
);
