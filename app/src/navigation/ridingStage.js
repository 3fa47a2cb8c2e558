// All that only a signed-in rider needs. On the web it is a download of its own.
export { RideAlerts } from './RideAlerts';
export { RideKeeper } from './RideKeeper';
export { RIDING_SCREENS } from './screens';
