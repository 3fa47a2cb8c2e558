export { startMailServer } from './startMailServer.js';
export { PLAY_WALLETS, startPaymentGateway } from './startPaymentGateway.js';
export { startSmsGateway } from './startSmsGateway.js';
