import { createRiderStore } from './riderData';

/** What the rider chose on Confirm. It outlives an offer and a search, until a ride is booked. */
export const useChoicesStore = createRiderStore(() => ({ payment: null, promoText: '', isBusiness: false }));

export const choose = (choices) => useChoicesStore.setState(choices);
export const resetChoices = () => useChoicesStore.setState(useChoicesStore.getInitialState(), true);
