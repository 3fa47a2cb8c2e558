/** @jest-environment ./test/support/serverEnvironment.js */
import { screen } from '@testing-library/react-native';
import { openFromMenu, whileOffline } from './support/account';
import { rides, samples, server } from './support/backend';
import { fill, openApp, savedOnPhone, tap } from './support/openApp';

async function openAccount(item, prepare) {
  const rider = await server.signIn({ name: 'Asha', email: 'asha@example.com' });
  await prepare?.(rider);
  await openApp({ rider });
  await openFromMenu(item);
  return rider;
}

describe('Profile', () => {
  test.each(['आशा वर्मा', 'Asha 🚕', '<b>Asha</b>\nVerma', '🚕'.repeat(80)])(
    'keeps the name %j as typed',
    async (name) => {
      const rider = await openAccount('Profile');
      await fill('Name', name);
      await tap('Save');
      await screen.findByText('Profile saved.');
      expect((await rider.get('/me')).name).toBe(name);
    },
  );

  test('refuses a name over the limit, and clears an emptied e-mail', async () => {
    const rider = await openAccount('Profile');
    await fill('Name', 'a'.repeat(81));
    await fill('E-mail (optional)', ' ');
    await tap('Save');
    await screen.findByText('That is too long. Please shorten it.');
    await fill('Name', ' Asha Verma ');
    await tap('Save');
    await screen.findByText('Profile saved.');
    expect(await rider.get('/me')).toMatchObject({ name: 'Asha Verma', email: null });
  });

  test('sends only what was edited, and shows what was added elsewhere', async () => {
    const rider = await openAccount('Profile');
    await screen.findByDisplayValue('asha@example.com');
    await fill('Name', 'Asha Verma');
    await rider.put('/me', { email: 'newer@example.com' });
    await tap('Save');
    await screen.findByText('Profile saved.');
    await screen.findByDisplayValue('newer@example.com');
    expect(await rider.get('/me')).toMatchObject({ name: 'Asha Verma', email: 'newer@example.com' });
  });

  test.each([
    ['\u200b', 'Enter a name.'],
    ['As\0ha', /hidden character/],
  ])('refuses the name %j beside its field', async (name, refusal) => {
    const rider = await openAccount('Profile');
    await fill('Name', name);
    await tap('Save');
    await screen.findByText(refusal);
    expect((await rider.get('/me')).name).toBe('Asha');
  });

  test('deletes the account once its debt is paid, and leaves nothing on the phone', async () => {
    let booking;
    const rider = await openAccount('Profile', async (me) => {
      ({ booking } = await rides.rideAt(server, 'completed', { rider: me }));
      await rides.schedule(server, me);
    });
    await tap('Delete account');
    await screen.findByText('Your ride booked ahead will be cancelled.');
    await tap('Delete my account');
    await tap('Yes, delete it');
    await screen.findByText(/pay for your trips first/);

    await rider.post('/payments', { bookingId: booking.id, method: 'cash' });
    await tap('Delete my account');
    await tap('Yes, delete it');
    await screen.findByText('Your account has been deleted.');
    await expect(rider.get('/me')).rejects.toMatchObject({ status: 401 });
    expect(await savedOnPhone()).not.toMatch(/Asha|asha@/);
  });

  test('shows a failed save, and keeps the text for another try', async () => {
    const rider = await openAccount('Profile');
    await fill('Name', 'Asha Verma');
    await whileOffline(async () => {
      await tap('Save');
      await screen.findByText(/We cannot tell yet/);
    });
    await tap('Save');
    await screen.findByText('Profile saved.');
    expect((await rider.get('/me')).name).toBe('Asha Verma');
  });

  test('asks before unsaved text is lost', async () => {
    const rider = await openAccount('Profile');
    await fill('Name', 'Asha Verma');
    await tap('Back');
    await tap('Keep editing');
    await screen.findByDisplayValue('Asha Verma');
    await tap('Back');
    await tap('Discard changes');
    await screen.findByRole('button', { name: 'Menu' });
    expect((await rider.get('/me')).name).toBe('Asha');
  });
});

describe('Business profile', () => {
  async function saveBusiness(gstin) {
    const rider = await openAccount('Business profile');
    await fill('Company name', 'Test Traders');
    await fill('GSTIN', gstin);
    await fill('Billing e-mail', ' accounts@example.com ');
    await tap('Save');
    return rider;
  }

  test.each([
    ['27aaacz9999z1zc', '27AAACZ9999Z1ZC', false],
    ['38 AAACZ 9999 Z1Z9', '38AAACZ9999Z1Z9', false],
    ['27AAACZ9999Z1ZD', '27AAACZ9999Z1ZD', true],
  ])('saves GSTIN %s as %s; hint that it looks mistyped: %s', async (typed, gstin, hinted) => {
    const rider = await saveBusiness(typed);
    await screen.findByText('Business profile saved.');
    expect(await rider.get('/me/business')).toMatchObject({ gstin, billingEmail: 'accounts@example.com' });
    expect(screen.queryByText(/looks mistyped/) !== null).toBe(hinted);
  });

  test('takes an address, and can be removed', async () => {
    const rider = await openAccount('Business profile', (me) => me.put('/me/business', samples.BUSINESS));
    await fill('Company address (optional)', '12 Nariman Point\nMumbai');
    await tap('Save');
    await screen.findByText('Business profile saved.');
    expect((await rider.get('/me/business')).address).toBe('12 Nariman Point\nMumbai');

    await tap('Remove business profile');
    await tap('Yes, remove');
    await screen.findByText('Business profile removed.');
    expect(screen.getByLabelText('Company name')).toHaveDisplayValue('');
    await expect(rider.get('/me/business')).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('refuses a GSTIN of 14 characters', async () => {
    const rider = await saveBusiness('27AAACZ9999Z1Z');
    await screen.findByText('A GSTIN is 15 digits and letters.');
    await expect(rider.get('/me/business')).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});

describe('Emergency contacts', () => {
  test('are added, edited and removed', async () => {
    const rider = await openAccount('Emergency contacts');
    await tap('Add contact 2');
    await fill('Contact’s name', 'माँ');
    await fill('Mobile number', '098765 43210');
    await tap('Save');
    await screen.findByText('+91 98765 43210');
    expect(await rider.get('/me/contacts')).toMatchObject([{ slot: 2, name: 'माँ', phone: '+919876543210' }]);

    await tap('Edit माँ');
    await fill('Contact’s name', 'Amma');
    await tap('Save');
    await screen.findByText('Amma');
    expect(await rider.get('/me/contacts')).toMatchObject([{ slot: 2, name: 'Amma', phone: '+919876543210' }]);

    await tap('Remove Amma');
    await tap('Yes, remove');
    await screen.findByText('Add contact 2');
    expect(await rider.get('/me/contacts')).toEqual([]);
  });

  test('cannot be a landline, the rider, or the same number twice', async () => {
    const taken = samples.newPhone();
    const rider = await openAccount('Emergency contacts', (me) =>
      me.put('/me/contacts/1', { name: 'Ravi', phone: taken }),
    );
    await tap('Add contact 2');
    await fill('Contact’s name', 'Meera');
    for (const [phone, refusal] of [
      ['011 2345 6789', /10-digit Indian mobile/],
      [rider.phone, /your own number/],
      [taken, /already your other contact/],
    ]) {
      await fill('Mobile number', phone);
      await tap('Save');
      await screen.findByText(refusal);
    }
    expect(await rider.get('/me/contacts')).toHaveLength(1);
  });
});
