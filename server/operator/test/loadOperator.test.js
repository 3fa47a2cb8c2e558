import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import yaml from 'js-yaml';
import { cityAt } from '../../../core/geo.js';
import { scratchFolder } from '../../../test-support/scratchFolder.js';
import { SetupError } from '../../SetupError.js';
import { BUILT_IN_FILE, loadOperator } from '../loadOperator.js';

const source = readFileSync(BUILT_IN_FILE, 'utf8');
const withExamples = source.replace(/^# {3}/gm, '  ');
const builtIn = await loadOperator();
const folder = await scratchFolder();
after(folder.remove);
let files = 0;

async function load(content) {
  const file = join(folder.path, `operator-${++files}.yaml`);
  await writeFile(file, content);
  return loadOperator(file);
}

const mumbaiSedan = ({ fareRules }) =>
  fareRules.find((rule) => rule.cityId === 'mumbai' && rule.tripType === 'local' && rule.carClass === 'sedan');

describe('the built-in file', () => {
  test('prices three classes and three trip types in six cities, all above zero, with no promos', () => {
    const kinds = builtIn.fareRules.map(({ cityId, tripType, carClass }) => `${cityId} ${tripType} ${carClass}`);
    assert.equal(new Set(kinds).size, 6 * 3 * 3);
    assert.ok(builtIn.fareRules.every(({ minFare }) => minFare > 0));
    assert.equal(mumbaiSedan(builtIn).perMin, 125);
    assert.deepEqual(builtIn.promos, []);
    assert.deepEqual(
      builtIn.rentalPackages.find(({ id }) => id === 'delhi-half_day-4h-suv'),
      {
        ...{ id: 'delhi-half_day-4h-suv', cityId: 'delhi', carClass: 'suv', kind: 'half_day', hours: 4 },
        ...{ includedKm: 40, price: 1300_00, extraKm: 18_00, extraHour: 200_00 },
      },
    );
  });

  const PLACES = [
    ['Navi Mumbai airport', 18.994, 73.07, 'mumbai'],
    ['Virar', 19.455, 72.812, 'mumbai'],
    ['Badlapur', 19.167, 73.24, 'mumbai'],
    ['Noida airport', 28.18, 77.61, 'delhi'],
    ['Gurugram', 28.46, 77.03, 'delhi'],
    ['Bengaluru airport', 13.199, 77.707, 'bengaluru'],
    ['Secunderabad', 17.434, 78.501, 'hyderabad'],
    ['Tambaram', 12.925, 80.118, 'chennai'],
    ['Howrah', 22.584, 88.343, 'kolkata'],
    ['Pune', 18.52, 73.857],
    ['Lonavala', 18.75, 73.41],
    ['Meerut', 28.98, 77.71],
    ['Hosur', 12.74, 77.83],
    ['Mahabalipuram', 12.62, 80.19],
  ];
  for (const [name, lat, lng, cityId] of PLACES) {
    test(`${name} is in ${cityId ?? 'no city'}`, () => assert.equal(cityAt(builtIn.cities, { lat, lng })?.id, cityId));
  }

  test('has an example promo that works once uncommented, to the end of its last day in India', async () => {
    const [promo] = (await load(withExamples.replace('WELCOME20', 'welcome 20'))).promos;
    assert.deepEqual(
      [promo.code, promo.maxDiscount, promo.validTo, promo.cityIds],
      ['WELCOME20', 100_00, '2030-03-31T18:29:59.999Z', ['mumbai', 'delhi']],
    );
  });
});

describe('a file as editors save it gives the same records', () => {
  const SAVED = {
    'a byte order mark and CRLF': `\ufeff${source.replaceAll('\n', '\r\n')}`,
    'trailing spaces and no last line break': source.replaceAll('\n', '  \n').trimEnd(),
    'JSON indented with tabs': JSON.stringify(yaml.load(source), null, '\t'),
    'points in brackets': source.replace(/- (\d+\.\d+, \d+\.\d+)/g, '- [$1]'),
    'no-break spaces': source.replaceAll(': ', ':\u00a0'),
    'remarks after a city’s name and after a sentence': source
      .replace('name: Mumbai\n', 'name: Mumbai # our first\n')
      .replace('on the exit.', 'on the exit. # ask the railways'),
    'an id with a capital': source.replace('id: mumbai', 'id: Mumbai'),
    'Yes and capitals': source.replace('active: true', 'active: Yes').replace('kind: hourly', 'kind: Hourly'),
  };
  for (const [how, content] of Object.entries(SAVED)) {
    test(how, async () => assert.deepEqual(await load(content), builtIn));
  }
});

test('rupees become paise exactly, however they are written', async () => {
  const PRICES = { 19.99: 1999, 1.15: 115, '8.20': 820, '"₹1,23,456.5"': 12345650, 'Rs. 45': 4500, '१२': 1200 };
  for (const [typed, paise] of Object.entries(PRICES)) {
    assert.equal(mumbaiSedan(await load(source.replace('perKm: 16', `perKm: ${typed}`))).perKm, paise, typed);
  }
});

test('the company’s details and a promo’s limits are read, and are optional', async () => {
  const { company, promos } = await load(
    withExamples.replace('address: 1 Example Road, Mumbai 400001', 'address: "#1, MG Road"'),
  );
  assert.deepEqual([company.address, company.sosPhone, company.gstPct], ['#1, MG Road', '+919000000000', 5]);
  assert.deepEqual([promos[0].usesPerRider, promos[0].listed], [1, true]);
  assert.deepEqual([builtIn.company.name, builtIn.company.gstPct], [null, 5]);
  const [plain] = (await load(withExamples.replace(/ +(usesPerRider|listed):.*/g, ''))).promos;
  assert.deepEqual([plain.usesPerRider, plain.listed], [null, true]);
});

test('a pickup note may be one text, with no translation', async () => {
  const [mumbai] = (await load(source.replace(/ station:\n.*\n.*/, ' station: At the east exit'))).cities;
  assert.equal(mumbai.pickupNotes.station, 'At the east exit');
  assert.equal(mumbai.translatedNotes.length, builtIn.cities[0].translatedNotes.length - 1);
});

test('a city that lies inside another serves its own pickups, wherever it stands in the file', async () => {
  const file = yaml.load(source);
  const serviceArea = ['19.15, 72.95', '19.3, 72.95', '19.3, 73.05', '19.15, 73.05', '19.15, 72.95'];
  const thane = { ...file.cities[0], id: 'thane', center: '19.2, 73.0', serviceArea, pickupPoints: [] };
  for (const listed of [
    [...file.cities, thane],
    [thane, ...file.cities],
  ]) {
    const { cities } = await load(JSON.stringify({ cities: listed }));
    assert.equal(cityAt(cities, { lat: 19.2, lng: 72.98 }).id, 'thane');
    assert.equal(cityAt(cities, { lat: 19.06, lng: 72.83 }).id, 'mumbai');
  }
});

describe('a mistake is named', () => {
  const MISTAKES = [
    ['perKm: 16', 'perkm: 16', 'cities[mumbai].fares.local.sedan.perkm is not a field'],
    ['perKm: 16, ', '', 'cities[mumbai].fares.local.sedan.perKm is missing'],
    ['perKm: 16', 'perKm: 16.505', 'sedan.perKm must be rupees such as 12 or 12.50, up to 10 lakh, not "16.505"'],
    ['perKm: 16', 'perKm: "16,50"', 'sedan.perKm must be rupees'],
    ['perKm: 16', 'perKm: -16', 'sedan.perKm must be rupees'],
    ['price: 1400', 'price: 1,400', 'rentalPackages[4].hatchback.400 is not a field: write numbers without commas'],
    ['minFare: 100', 'minFare: 0', 'hatchback.minFare must be more than 0'],
    ['driverMinFactor: 0.8', 'driverMinFactor: 80', 'cities[mumbai].driverMinFactor must be a number from 0.1 to 1'],
    ['18.86, 72.76', '72.76, 18.86', 'cities[mumbai].serviceArea[1] must be "latitude, longitude" in India'],
    ['center: 19.076', 'center: 21.076', 'cities[mumbai].center is outside the serviceArea'],
    ['id: kolkata', 'id: delhi', 'cities[delhi] has the id of an earlier city'],
    ['hours: 2', 'hours: 1', 'rentalPackages[2] has the kind and hours of an earlier package'],
    ['[mumbai, delhi]', '[mumbai, pune]', 'promos[WELCOME20].cityIds names "pune"'],
    ['validTo: 2030-03-31', 'validTo: 2030-02-31', 'promos[WELCOME20].validTo must be a day such as'],
    ['validTo: 2030-03-31', 'validTo: 01/02/2030', 'promos[WELCOME20].validTo must be a day such as'],
    ['    name: Mumbai', '\tname: Mumbai', 'tab characters must not be used'],
    ['    name: Mumbai', '    name: Mumbai\n    name: Bombay', 'duplicated mapping key'],
    ['agree on the exit.', 'meet at pillar #5.', 'cities[mumbai].pickupNotes.station.en has a # in it'],
    ['agree on the exit.', 'meet at\n          pillar # B.', 'cities[mumbai].pickupNotes.station.en has a #'],
    ['title: 20% off', 'title: Cab # 1 gives 20% off', 'promos[WELCOME20].title has a # in it'],
    ['airport, Terminal 1\n', 'airport, gate # 5\n', 'cities[mumbai].pickupPoints[1].name has a #'],
    ['address: 1 Example', 'address: #1, Example', 'company.address has a # in it'],
    ['maxDiscount: 100', 'maxDiscount: 1.200', 'promos[WELCOME20].maxDiscount must be rupees'],
    ['radiusM: 400', 'radiusM: 1.000', 'pickupPoints[1].radiusM must be a whole number'],
    [
      '- 19.54, 72.70\n      - 19.54, 72.92',
      '- 19.54, 72.92\n      - 19.54, 72.70',
      'cities[mumbai].serviceArea must go round the area in order, but the side from corner 2 crosses the one from corner 4',
    ],
    [/local:\n(.*\n){3}/, 'local: {}\n', 'cities[mumbai].fares.local needs prices for one of'],
    ['minutesPer10Km: 23', 'minutesPer10Km: 23\n    paceByHour: [1, 1]', 'cities[delhi].paceByHour needs 24 numbers'],
    [/name: Example.*/, '', 'company.name is missing, and a tax invoice needs it'],
    ['sosPhone: 90000 00000', 'sosPhone: 022 4000 0000', 'company.sosPhone must be an Indian mobile number'],
    ['https://example.com/terms', 'javascript:alert(1)', 'company.termsUrl must be a web address'],
    [/[^]*/, '', 'the file must hold the fields company, cities, promos'],
  ];
  const naming = (text) => (error) => error instanceof SetupError && error.message.includes(text);

  for (const [right, wrong, message] of MISTAKES) {
    test(message, () => assert.rejects(load(withExamples.replace(right, wrong)), naming(message)));
  }

  test('a missing file, and one that is not UTF-8', async () => {
    await assert.rejects(loadOperator(join(folder.path, 'none.yaml')), naming('OPERATOR_FILE'));
    await assert.rejects(load(Buffer.from(source.replace('Mumbai\n', 'Café\n'), 'latin1')), naming('save it as UTF-8'));
  });
});
