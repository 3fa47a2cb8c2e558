import { defineQuery, defineWrite } from '../db/defineQuery.js';
import { defineTable, plain } from '../db/defineTable.js';
import { newId } from '../stamps.js';
import { lockRider, requirePhone } from './users.js';

const contacts = defineTable('contacts', { id: plain, userId: plain, slot: plain, name: plain, phone: plain });

export const listContacts = defineQuery(
  (db, p) => db.selectFrom('contacts').select(contacts.columns).where('user_id', '=', p.userId).orderBy('slot'),
  contacts.all,
);

const deleteContact = defineWrite((db, p) =>
  db.deleteFrom('contacts').where('user_id', '=', p.userId).where('slot', '=', p.slot),
);

export const saveContact = (_, { rider, params: { slot }, body, write }) =>
  write(async (tx) => {
    const contact = { id: newId(), userId: rider.id, slot, name: body.name, phone: requirePhone(body.phone) };
    await lockRider(tx, rider);
    deleteContact(tx, contact);
    contacts.insert(tx, contact);
    return contact;
  });

export const removeContact = (_, { rider, params: { slot }, write }) =>
  write(async (tx) => {
    deleteContact(tx, { userId: rider.id, slot });
    return {};
  });
