import { driverRoutes } from './driverRoutes.js';
import { paymentRoutes } from './paymentRoutes.js';
import { requestRoutes } from './requestRoutes.js';
import { safetyRoutes } from './safetyRoutes.js';
import { tripRoutes } from './tripRoutes.js';

export const dispatchRoutes = [driverRoutes, requestRoutes, tripRoutes, paymentRoutes, safetyRoutes]
  .flat()
  .map((route) => ({ ...route, door: 'dispatch' }));
