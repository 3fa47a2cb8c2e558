import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { cityAt } from '../../../core/geo.js';
import { PLACE_KINDS } from '../../../core/kinds.js';
import { readGazetteer } from '../packaged/readGazetteer.js';
import { riderQueries, unseenQueries } from './riderQueries.js';
import { cities, cityNamed, geographyFor, labelsOf } from './support.js';

const geography = await geographyFor({ after });
const searchIn = (cityId, q, options) => geography.search({ q, near: cityNamed(cityId).center, ...options });
const labelsIn = (...request) => labelsOf(searchIn(...request));

const missedOf = ({ cityId, queries }) =>
  queries.filter(({ q, label }) => !labelsIn(cityId, q).some((found, at) => at < 3 && found.startsWith(label)));

for (const city of riderQueries) {
  test(`what riders type in ${city.cityId} has the right place in the first three`, () => {
    assert.deepEqual(missedOf(city), []);
  });
}

test('of 100 queries that the search was not tuned on, at least 95 have the right place in the first three', (t) => {
  const missed = unseenQueries.flatMap(missedOf);
  t.diagnostic(`${missed.length} missed`);
  assert.equal(unseenQueries.flatMap(({ queries }) => queries).length, 100);
  assert.ok(missed.length <= 5, JSON.stringify(missed));
});

test('every gazetteer place is in the first three for each of its names, typed in its own city', async () => {
  const missed = (await readGazetteer()).flatMap((place) =>
    [place.label, ...place.aliases]
      .filter(
        (q) =>
          !labelsOf(geography.search({ q, near: place }))
            .slice(0, 3)
            .includes(place.label),
      )
      .map((q) => `${q} > ${place.label}`),
  );
  assert.deepEqual(missed, []);
});

test('"airport" gives the terminals of the rider’s city first', () => {
  for (const city of cities) {
    const [first] = searchIn(city.id, 'airport');
    assert.deepEqual([first.kind, cityAt(cities, first)?.id], ['airport', city.id]);
  }
});

test('a name that several cities share is the near one, unless the query names another city', () => {
  const cityOfFirst = (...request) => cityAt(cities, searchIn(...request)[0]).id;
  assert.equal(cityOfFirst('kolkata', 'chandni chowk'), 'kolkata');
  assert.equal(cityOfFirst('delhi', 'chandni chowk'), 'delhi');
  assert.equal(cityOfFirst('delhi', 'mg road bangalore'), 'bengaluru');
});

test('the start of a near name beats a far station’s code and a look-alike', () => {
  for (const q of ['ban', 'band', 'bandr']) assert.match(labelsIn('mumbai', q)[0], /^Bandra/);
  assert.equal(cityAt(cities, searchIn('mumbai', 'ma')[0]).id, 'mumbai');
});

test('an unknown sector gives its town first, not a sector of another number', () => {
  assert.equal(labelsIn('delhi', 'sector 47 noida')[0], 'Noida');
});

test('an unknown shop in a known locality gives the locality', () => {
  assert.equal(labelsIn('mumbai', 'zyxwv bakery bandra')[0], 'Bandra');
});

test('towns come first when they are preferred', () => {
  assert.equal(labelsIn('mumbai', 'maha', { preferTowns: true })[0], 'Mahabaleshwar');
  assert.notEqual(searchIn('mumbai', 'maha')[0].kind, 'town');
});

test('search works with no position', () => {
  assert.equal(geography.search({ q: 'charminar' })[0].label, 'Charminar');
});

test('text that names nothing finds nothing', () => {
  for (const q of [
    '',
    '   ',
    '???',
    '🚕',
    'xqzzwv',
    'qqqqzzzzxxxx',
    'z'.repeat(120),
    'xqzzwv road',
    '\u0000',
    'qx'.repeat(2_500),
  ]) {
    assert.deepEqual(searchIn('mumbai', q), [], JSON.stringify(q.slice(0, 20)));
  }
});

test('any text gives a short list of whole places, and the same list again', () => {
  const indic = fc.integer({ min: 0x900, max: 0xd7f }).map((code) => String.fromCodePoint(code));
  const words = fc.array(fc.constantFrom('a', 'near', 'station', '2', 'andheri', 'constructor', 'iiii', 'nagar'), {
    maxLength: 30,
  });
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: indic }),
    fc.string(),
    words.map((list) => list.join(' ')),
  );
  fc.assert(
    fc.property(text, (q) => {
      const found = searchIn('mumbai', q);
      assert.ok(found.length <= 8);
      for (const place of found) assert.ok(place.label && place.address && PLACE_KINDS.includes(place.kind));
      assert.deepEqual(searchIn('mumbai', q), found);
    }),
    { seed: 1, numRuns: 500 },
  );
});
