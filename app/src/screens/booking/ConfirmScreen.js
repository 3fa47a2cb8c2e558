import { ConfirmOffer } from './ConfirmOffer';
import { ConfirmSchedule } from './ConfirmSchedule';

export const ConfirmScreen = ({ route: { params } }) =>
  params?.offerId ? <ConfirmOffer {...params} /> : <ConfirmSchedule />;
