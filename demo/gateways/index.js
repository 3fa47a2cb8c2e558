export { PLAY_WALLETS } from './playAccounts.js';
export { startMailServer } from './startMailServer.js';
export { APPROVAL_PATH, startPaymentGateway } from './startPaymentGateway.js';
export { startSmsGateway } from './startSmsGateway.js';
