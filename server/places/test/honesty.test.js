import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { cityAt, metresBetween } from '../../../core/geo.js';
import { readGazetteer } from '../packaged/readGazetteer.js';
import { cities, cityNamed, geographyFor, labelsOf } from './support.js';

const geography = await geographyFor({ after });
const searchIn = (cityId, q, options) => geography.search({ q, near: cityNamed(cityId).center, ...options });
const firstIn = (...request) => searchIn(...request).map(({ label, match }) => [label, match])[0];

describe('a place that search does not know', () => {
  for (const [cityId, q] of [
    ['bengaluru', 'Indira Gandhi Musical Fountain Park'],
    ['bengaluru', 'Toit'],
    ['bengaluru', 'Toit, Bangalore'],
    ['bengaluru', 'Mysore Bank'],
    ['bengaluru', 'Dell'],
    ['delhi', 'Kucha Pandit'],
    ['hyderabad', 'RK Puram'],
    ['chennai', 'Ganesh Nagar'],
    ['chennai', 'Rajiv Nagar'],
    ['chennai', 'Karima Nagar'],
    ['delhi', 'Jaipur House'],
    ['delhi', 'Vijay Zyxwv'],
    ['kolkata', 'Zyxwv Cinema, Kolkata'],
  ]) {
    test(`"${q}" in ${cityId} finds nothing`, () => assert.deepEqual(labelsOf(searchIn(cityId, q)), []));
  }

  for (const [q, area] of [
    ['Apollo hospital Jayanagar', 'Jayanagar'],
    ['Hemavathi Park, HSR Layout', 'HSR Layout'],
    ['#570, 12th Main, Indiranagar', 'Indiranagar'],
    ['Hebbala Bridge', 'Hebbal'],
    ['Zyxwv Apartments, opposite Manyata Tech Park', 'Manyata Tech Park'],
  ]) {
    test(`"${q}" gives only its area`, () => {
      assert.deepEqual(firstIn('bengaluru', q), [area, 'area']);
      assert.ok(searchIn('bengaluru', q).every(({ match }) => match === 'area'));
    });
  }

  test('a branch in another locality is not offered', () => {
    assert.ok(!labelsOf(searchIn('bengaluru', 'Apollo hospital Jayanagar')).join().includes('Apollo'));
  });

  test('a name that starts as the one typed does is not taken for it', () => {
    const found = searchIn('bengaluru', 'Jaya Prakash Nagar Metro Station');
    assert.match(found[0].label, /^JP Nagar/);
    assert.ok(found.every(({ label, match }) => match === 'area' || label.startsWith('JP Nagar')));
  });
});

test('an unknown word after the comma does not outvote the name', () => {
  const q = 'Karmelaram Railway Station, Chikkabellandur';
  assert.deepEqual(firstIn('bengaluru', q), ['Carmelaram Railway Station', 'exact']);
});

test('the city or the district at the end of an address neither hides a place nor brings in others', () => {
  assert.deepEqual(firstIn('delhi', 'Saket, New Delhi'), ['Saket', 'exact']);
  assert.equal(firstIn('mumbai', 'Airoli Navi Mumbai')[0], 'Airoli');
  assert.match(firstIn('mumbai', 'Mira Road, Thane')[0], /^Mira Road/);
  assert.deepEqual(labelsOf(searchIn('mumbai', 'Connaught Place Delhi')), ['Connaught Place']);
});

test('a place is exact by its name, its start or another spelling, and in doubt after a typo', () => {
  for (const q of ['Koramangala', 'kora', 'kormangala', 'Koramangala, Bengaluru']) {
    assert.deepEqual(firstIn('bengaluru', q), ['Koramangala', 'exact'], q);
  }
  assert.deepEqual(firstIn('bengaluru', 'koramanfala'), ['Koramangala', 'area']);
});

describe('a known place is only an area', () => {
  for (const [why, cityId, q, label] of [
    ['when its locality is wide', 'hyderabad', 'Kokapet', 'Kokapet'],
    ['when it is a city of its own', 'delhi', 'Noida', 'Noida'],
    ['when the post knows a namesake in the city', 'bengaluru', 'Tavarekere', 'Tavarekere'],
    ['when it is a little-known locality', 'hyderabad', 'Hyder Nagar', 'Hyder Nagar'],
    ['when its name recurs all over India', 'delhi', 'Sadar Bazar', 'Sadar Bazar'],
    ['when it is a colony named after a stock word', 'bengaluru', 'Kalyan Nagar', 'Kalyan Nagar'],
    ['when it is a long road', 'bengaluru', 'Sarjapur Road', 'Sarjapur Road'],
    ['when it is a lake', 'mumbai', 'Powai Lake', 'Powai Lake'],
    ['when it is a lesser landmark, and one word of it was typed', 'chennai', 'Saravana', 'Saravana Stores T Nagar'],
    ['when a telling word of it was left out', 'bengaluru', 'Gopalan Mall', 'Gopalan Signature Mall'],
    ['when it is a lesser landmark at an unknown address', 'mumbai', 'Ruia College (Zyxwv)', 'Ruia College'],
    ['when it is a lesser hospital, which may have branches', 'mumbai', 'Wockhardt Hospital', 'Wockhardt Hospital'],
    ['when a lesser landmark’s short name is spelt otherwise', 'mumbai', 'Ruya College', 'Ruia College'],
    ['when it is an airport, and only a person was named', 'kolkata', 'Netaji', 'Kolkata Airport'],
    ['when it is one side of a suburb', 'mumbai', 'Goregaon East', 'Goregaon East'],
    ['when it is the rider’s whole city', 'kolkata', 'Kolkata', 'Kolkata'],
    ['when only its sort was named', 'mumbai', 'Bus Stand', 'Mumbai Central Bus Depot'],
    ['when its depot was asked for', 'chennai', 'Madhavaram Depot', 'Madhavaram Bus Terminus'],
    ['when it is a metro stop, and a terminus was asked for', 'chennai', 'Tollgate Terminus', 'Tollgate Metro Station'],
    ['when a neighbour lends it a word', 'chennai', 'Indira Gandhi Nagar', 'Indira Nagar Railway Station'],
    ['when a short start only sounds like it', 'hyderabad', 'Sangeeth', 'Sanghi Temple'],
    ['when the letters are another locality’s', 'chennai', 'Kelambakkam Bus Terminus', 'Kilambakkam Bus Terminus'],
    ['when it is a far town, typed as several words', 'hyderabad', 'Ahmed Nagar', 'Ahilyanagar'],
    ['when it is the village that an unknown name starts with', 'delhi', 'Khajuri Zyxwv', 'Khajoori Khas'],
    ['when one of its fixtures was named', 'bengaluru', 'Richmond Police Station', 'Richmond Town'],
    ['when it is known by initials that start an unknown name', 'chennai', 'ICF Zyxwv', 'Integral Coach Factory'],
    ['when it is the campus that an unknown name starts with', 'hyderabad', 'CBIT Hostel', 'CBIT'],
    ['when only its chain was named', 'chennai', 'Apollo Hospital', 'Apollo Hospital Greams Road'],
    ['when a few letters only sound like it', 'bengaluru', 'BHEL', 'New BEL Road'],
    ['when it only starts as an unknown name does', 'bengaluru', 'Richmond Circle', 'Richmond Town'],
    ['when it is a far town, partly typed', 'hyderabad', 'Shivam', 'Shivamogga'],
    ['when it is a far station, known by its code', 'bengaluru', 'BPL', 'Bhopal Railway Station'],
    ['when it is a lesser town, for a local ride', 'bengaluru', 'Hosapete', 'Hosapete'],
    ['when any metro stop was asked for', 'bengaluru', 'metro station', 'Majestic Metro Station'],
    ['when its address is a spot elsewhere', 'mumbai', 'Dadar station, Gateway of India', 'Dadar Railway Station'],
  ]) {
    test(why, () => assert.deepEqual(firstIn(cityId, q), [label, 'area']));
  }
});

test('a lesser stop’s bare name gives its area and then the stop, which is first by its code or as a station', () => {
  const stop = ['Hejjala Railway Station', 'exact'];
  const found = searchIn('bengaluru', 'Hejjala').map(({ label, match }) => [label, match]);
  assert.deepEqual(found, [['Hejjala', 'area'], stop]);
  for (const q of ['hejj', 'Hejjala stn', 'HJL']) assert.deepEqual(firstIn('bengaluru', q), stop, q);
});

test('a station’s east or west is a side of the railway station, unless the metro is named or there is none', () => {
  for (const q of ['Malad stn (W)', 'Malad station west', 'Malad West station', 'Malad stn-W (Zyxwv)']) {
    assert.deepEqual(firstIn('mumbai', q), ['Malad Railway Station', 'exact'], q);
  }
  assert.deepEqual(firstIn('mumbai', 'Malad metro station west'), ['Malad West Metro Station', 'exact']);
  assert.deepEqual(firstIn('delhi', 'Janakpuri station east'), ['Janakpuri East Metro Station', 'exact']);
  assert.deepEqual(firstIn('bengaluru', 'Bangalore East station'), ['Bengaluru East Railway Station', 'exact']);
});

test('a bus station is found by that name, though it is listed as a depot', () => {
  for (const q of ['Vashi bus station', 'Vashi bus stn.']) {
    assert.deepEqual(firstIn('mumbai', q), ['Vashi Bus Depot', 'exact'], q);
  }
});

test('brackets and a slash begin an address, and a taluk rules out none of its villages', () => {
  for (const q of ['Old Delhi Railway Station (Zyxwv)', 'Old Delhi Railway Station / Zyxwv']) {
    assert.deepEqual(firstIn('delhi', q), ['Old Delhi Railway Station', 'exact'], q);
  }
  assert.equal(firstIn('mumbai', 'Sion (E) Police Station')[1], 'area');
  assert.ok(labelsOf(searchIn('bengaluru', 'Attibele, Anekal Taluk')).includes('Attibele'));
});

test('a lesser hospital is exact with its locality, and a train stop when any is asked for', () => {
  assert.deepEqual(firstIn('mumbai', 'Fortis Hospital Mulund'), ['Fortis Hospital Mulund', 'exact']);
  assert.ok(searchIn('mumbai', 'railway station').every(({ match }) => match === 'exact'));
});

test('a part of a name that no other place shares is exact', () => {
  assert.deepEqual(firstIn('bengaluru', 'Manyata'), ['Manyata Tech Park', 'exact']);
  assert.deepEqual(firstIn('bengaluru', 'Lalbagh'), ['Lalbagh Botanical Garden', 'exact']);
});

test('every station, airport and landmark is exact by its own name, unless it is wide or may be a branch', async () => {
  const doubted = (await readGazetteer())
    .filter((place) => place.radiusM === 0 && !place.isRough)
    .filter(({ kind, rank, label }) => !(kind === 'landmark' && rank === 1 && /Hospital|University/.test(label)))
    .filter((place) => {
      const found = geography.search({ q: place.label, near: place });
      return !found.some(({ label, match }) => label === place.label && match === 'exact');
    });
  assert.deepEqual(labelsOf(doubted), []);
});

describe('other cities', () => {
  test('"airport" has none of theirs', () => {
    for (const city of cities) {
      const far = searchIn(city.id, 'airport').filter((place) => cityAt(cities, place) !== city);
      assert.ok(
        far.every((place) => metresBetween(place, city.center) < 100_000),
        city.id,
      );
    }
  });

  test('are searched when the query names them', () => {
    assert.deepEqual(firstIn('mumbai', 'delhi airport'), ['Delhi Airport Terminal 3', 'exact']);
    assert.deepEqual(firstIn('hyderabad', 'RK Puram, Delhi'), ['RK Puram', 'area']);
  });

  test('come after the city’s own places, unless towns are preferred', () => {
    const local = labelsOf(searchIn('bengaluru', 'mysore'));
    assert.deepEqual([local[0], local.at(-1)], ['Mysuru Road', 'Mysuru']);
    assert.deepEqual(firstIn('bengaluru', 'mysore', { preferTowns: true }), ['Mysuru', 'exact']);
    assert.deepEqual(firstIn('mumbai', 'zyxwv resort lonavala', { preferTowns: true }), ['Lonavala', 'area']);
  });
});

test('a PIN code gives its localities, and places an address that has no other known word', () => {
  for (const q of ['560034', '560 034', '५६००३४', 'Zyxwv Apartments, 560034']) {
    assert.deepEqual(firstIn('bengaluru', q), ['Koramangala', 'area'], q);
  }
  assert.deepEqual(firstIn('mumbai', '400053'), ['Andheri', 'area']);
  assert.deepEqual(searchIn('mumbai', '999999'), []);
});
