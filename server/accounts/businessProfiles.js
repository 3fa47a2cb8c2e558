import { parseGstin } from '../../core/gstin.js';
import { defineQuery, defineWrite } from '../db/defineQuery.js';
import { defineTable, plain } from '../db/defineTable.js';
import { refuse } from '../Refusal.js';
import { lockRider, requireEmail } from './users.js';

const profiles = defineTable(
  'business_profiles',
  { userId: plain, company: plain, gstin: plain, billingEmail: plain, address: plain },
  ['user_id'],
);

export const findBusinessProfile = defineQuery(
  (db, p) => db.selectFrom('business_profiles').select(profiles.columns).where('user_id', '=', p.userId),
  profiles.first,
);

const deleteProfile = defineWrite((db, p) => db.deleteFrom('business_profiles').where('user_id', '=', p.userId));

export const saveBusinessProfile = (_, { rider, body, write }) =>
  write(async (tx) => {
    const business = {
      userId: rider.id,
      company: body.company,
      gstin: parseGstin(body.gstin) ?? refuse('INVALID_GSTIN', { field: 'gstin' }),
      billingEmail: requireEmail(body.billingEmail, 'billingEmail'),
      address: body.address?.trim() || null,
    };
    const [, before] = await Promise.all([lockRider(tx, rider), findBusinessProfile(tx, business)]);
    // A caller that knows nothing of addresses must not wipe one, unless it is now another company's.
    if (!('address' in body) && before?.gstin === business.gstin) business.address = before.address;
    if (before) profiles.update(tx, before, business);
    else profiles.insert(tx, business);
    return business;
  });

export const removeBusinessProfile = (_, { rider, write }) =>
  write(async (tx) => {
    deleteProfile(tx, { userId: rider.id });
    return {};
  });
