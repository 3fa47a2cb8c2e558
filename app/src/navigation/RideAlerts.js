export const RideAlerts = () => null;
