import { newId } from '../stamps.js';
import { changeUser, requirePhone } from './users.js';

const replaceSlot = ({ rider, params, write }, replacements) =>
  write((tx) =>
    changeUser(tx, rider.id, ({ contacts }) => ({
      contacts: [...contacts.filter(({ slot }) => slot !== params.slot), ...replacements].sort(
        (a, b) => a.slot - b.slot,
      ),
    })),
  );

export async function saveContact(_, call) {
  const { rider, params, body } = call;
  const contact = {
    id: newId(),
    userId: rider.id,
    name: body.name,
    phone: requirePhone(body.phone),
    slot: params.slot,
  };
  await replaceSlot(call, [contact]);
  return contact;
}

export const removeContact = (_, call) => replaceSlot(call, []).then(() => ({}));
