import assert from 'node:assert/strict';
import { metresBetween } from '../core/geo.js';
import { PLACES } from '../test-support/samples.js';
import { waitFor } from '../test-support/waitFor.js';
import { browserTest } from './support/browserTest.js';
import { expectAccessible } from './support/expectAccessible.js';
import {
  alert,
  button,
  choosePlace,
  classCard,
  field,
  heading,
  openBookingOf,
  openHome,
  placeRows,
  settledMapNames,
} from './support/planning.js';
import { saveScreenshot } from './support/saveScreenshot.js';

const ADDRESS = '#570, Sai Krupa, Bandra West';

browserTest('an area opens the map, and the driver gets the typed address and the note', async (tools) => {
  const { rider, page } = await openHome(tools);
  await button(page, 'Where to?').click();

  await field(page, 'Drop').fill('https://maps.app.goo.gl/AbCd123');
  await page.getByText('A short link does not say where the place is').waitFor();
  await saveScreenshot(page, 'state short link');

  await field(page, 'Drop').fill(ADDRESS);
  const area = placeRows(page)
    .first()
    .filter({ hasText: /^Bandra West.*Area only/s });
  await area.waitFor();
  await saveScreenshot(page, 'state area hits');
  await area.click();
  await settledMapNames(page);
  assert.equal(await field(page, 'Address for the driver').inputValue(), ADDRESS);
  await expectAccessible(page);
  await saveScreenshot(page, 'state pin in area');
  await button(page, 'Set drop here').click();

  await button(page, 'Note for the driver').click();
  await field(page, 'How will the driver find you?').fill(' Pillar 4, red suitcase ');
  await saveScreenshot(page, 'state driver note');
  await button(page, 'Done').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await classCard(page, 'sedan').waitFor();
  await saveScreenshot(page, 'state with note');
  await button(page, 'See offers').click();

  const { id } = await openBookingOf(rider);
  const { pickup, drop } = (await tools.server.dispatch.get('/dispatch/requests')).find(
    (request) => request.rideRequestId === id,
  );
  assert.deepEqual([pickup.note, drop.address], ['Pillar 4, red suitcase', ADDRESS]);
  assert.ok(metresBetween(drop, PLACES.bandra) < 2_000);
});

browserTest('a locality stays in recents beside its station, and a pasted link is its point', async (tools) => {
  const { page } = await openHome(tools);
  const changeDrop = () => page.getByRole('button', { name: /^Drop: / }).click();
  await button(page, 'Where to?').click();
  await field(page, 'Drop').fill('Mulund');
  await placeRows(page)
    .filter({ hasText: /^MulundMumbai/ })
    .click();
  await changeDrop();
  await choosePlace(page, 'Drop', 'Mulund Railway Station');
  await changeDrop();
  await field(page, 'Drop').fill('https://www.google.com/maps/@18.92205,72.83512,17z');
  await placeRows(page).filter({ hasText: 'Near Gateway of India' }).click();
  await changeDrop();

  const recent = page.getByRole('group', { name: 'Recent places' }).getByRole('button');
  await recent.first().waitFor();
  assert.match((await recent.allTextContents()).join('|'), /^Near Gateway.*\|Mulund Railway Station.*\|MulundMumbai$/);
});

browserTest('places are saved, renamed, chosen and removed, and the trip being planned is untouched', async (tools) => {
  const { rider, page } = await openHome(tools);
  const savedAre = (expected) =>
    waitFor(async () => {
      const saved = await rider.get('/me/places');
      return saved.map(({ name, place }) => `${name}: ${place.label}`).join() === expected;
    }, expected);
  await button(page, 'Where to?').click();
  await button(page, 'Add or edit saved places').click();

  await button(page, 'Add Home').click();
  await choosePlace(page, 'Place', 'Colaba');
  await savedAre('home: Colaba');
  await button(page, 'Add another place').click();
  await choosePlace(page, 'Place', 'Powai');
  await field(page, 'Name for this place').fill(' HOME ');
  await button(page, 'Save').click();
  await alert(page, 'Another saved place has this name').waitFor();
  await saveScreenshot(page, 'state name a place');
  await field(page, 'Name for this place').fill('Gym / pool?');
  await button(page, 'Save').click();

  await button(page, 'Rename: Gym / pool?').click();
  await field(page, 'Name for this place').fill('Nani');
  await button(page, 'Save').click();
  await savedAre('home: Colaba,Nani: Powai');
  await button(page, 'Change: Nani').click();
  await choosePlace(page, 'Place', 'Worli');
  await savedAre('home: Colaba,Nani: Worli');
  await button(page, 'Rename: Nani').waitFor();
  await expectAccessible(page);
  await saveScreenshot(page, 'state saved places');
  await button(page, 'Remove: Home').click();
  await button(page, 'Remove this place').click();
  await button(page, 'Add Home').waitFor();
  await savedAre('Nani: Worli');

  await button(page, 'Back').click();
  await heading(page, 'Choose your drop').waitFor();
  assert.equal(await field(page, 'Drop').inputValue(), '');
  await saveScreenshot(page, 'state search with saved');
  await field(page, 'Drop').fill('nan');
  await page.getByTestId('saved-place').filter({ hasText: 'Nani' }).click();
  await page.getByRole('button', { name: /^Drop: Worli/ }).waitFor();
});
