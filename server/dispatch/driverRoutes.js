import { LIMITS } from '../../core/limits.js';
import { listDriversWithStickers } from '../drivers/queries.js';
import { Driver, priorRecord } from '../drivers/schemas.js';
import { operatorView } from '../drivers/views.js';
import * as t from '../http/schemaTypes.js';
import { carClass } from '../pricing/schemas.js';
import { removeDriver, saveDriver } from '../requests/changeDriver.js';
import { recordLocations } from '../trips/recordLocations.js';
import { paging } from './routeParts.js';

const MAX_PINGS = 1000;

const Ping = t.input(
  { driverId: t.id, lat: t.latitude, lng: t.longitude },
  { heading: t.between(-360, 360), at: t.instant },
);

export const driverRoutes = [
  {
    call: 'PUT /dispatch/drivers/:id',
    summary: 'Add or change a driver and their cab',
    params: t.byId,
    body: t.input(
      {
        name: t.filledText(LIMITS.name),
        rating: t.between(1, 5),
        carModel: t.filledText(80),
        carClass,
        plate: t.text(40),
      },
      {
        photoUrl: t.text(2000),
        phoneMasked: t.described(t.text(40), 'The number that riders call. Never the driver’s own'),
        merchantId: t.described(t.text(255), 'The UPI address of the cab’s payment code'),
        checksPin: t.described(t.boolean, 'This driver’s tool asks for the rider’s start PIN'),
        priorRecord,
      },
    ),
    answer: Driver,
    act: saveDriver,
  },
  {
    call: 'GET /dispatch/drivers',
    summary: 'Drivers, in the order of their ids',
    query: t.object({}, { ...paging, before: t.described(t.id, paging.before.description) }),
    answer: t.listOf(Driver),
    act: async ({ db }, { query }) => (await listDriversWithStickers(db, { before: '', ...query })).map(operatorView),
  },
  {
    call: 'DELETE /dispatch/drivers/:id',
    summary: 'Remove a driver, ending their offers and promises. Their trips keep them, and a PUT brings them back',
    params: t.byId,
    answer: t.nothing,
    act: removeDriver,
  },
  {
    call: 'POST /dispatch/locations',
    summary: 'Report where drivers are',
    body: t.input({ pings: t.listOf(Ping, { maxItems: MAX_PINGS }) }),
    answer: t.object({ unknownDriverIds: t.listOf(t.string) }),
    act: recordLocations,
  },
];
