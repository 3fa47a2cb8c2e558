import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { metresBetween } from '../../../core/geo.js';
import { cityNamed, geographyFor } from './support.js';

const geography = await geographyFor({ after });
const search = (q, cityId = 'bengaluru') => geography.search({ q, near: cityNamed(cityId).center });

function assertPoint(found, point, match, q) {
  assert.deepEqual([found.length, found[0]?.match], [1, match], q);
  assert.ok(metresBetween(found[0], point) < 15, q);
}

test('coordinates and links give their point, as map apps copy them', () => {
  for (const q of [
    '12.9716, 77.5946',
    '(12.9716,77.5946)',
    '77.5946 12.9716',
    '12,9716, 77,5946',
    '१२.९७१६, ७७.५९४६',
    '12.9716° N, 77.5946° E',
    'Lat: 12.9716 Long: 77.5946',
    `12°58'17.8"N 77°35'40.6"E`,
    '12°58′17.8″N 77°35′40.6″E',
    'geo:12.9716,77.5946?z=3',
    'geo:0,0?q=12.9716,77.5946(Home)',
    'https://maps.google.com/?q=12.9716,77.5946',
    'I am here: https://maps.google.com/maps?q=loc:12.9716+77.5946 come soon',
    'https://www.google.com/maps/@12.9716,77.5946,17z',
    'https://www.google.com/maps/search/?api=1&query=12.9716%2C77.5946',
    'https://www.google.com/maps/place/Some+Cafe/@12.91,77.61,17z/data=!3m1!4b1!8m2!3d12.9716!4d77.5946!16s',
    `https://www.google.com/maps/place/12%C2%B058'17.8%22N+77%C2%B035'40.6%22E/@12.91,77.51,17z`,
    'https://www.google.com/maps/dir/12.51,77.51/12.9716,77.5946/@12.71,77.55,12z',
    'https://maps.apple.com/?address=MG%20Road&ll=12.9716,77.5946&q=Dropped%20Pin',
    'https://www.openstreetmap.org/?mlat=12.9716&mlon=77.5946#map=17/12.91/77.51',
    'https://www.openstreetmap.org/#map=17/12.9716/77.5946',
    'https://www.bing.com/maps?cp=12.9716~77.5946&lvl=16',
    'https://waze.com/ul?ll=12.9716%2C77.5946&navigate=yes',
  ]) {
    assertPoint(search(q), { lat: 12.9716, lng: 77.5946 }, 'exact', q);
  }
});

test('a plus code gives its point: a short one in the town that it names, or else the rider’s', () => {
  for (const [q, cityId] of [
    ['7J4VXJG4+7J', 'delhi'],
    ['xjg4+7j'],
    ['XJG4+7JF'],
    ['XJG4+7J Bengaluru'],
    ['XJG4+7J, Ashok Nagar, Bengaluru, Karnataka 560001, India', 'delhi'],
    ['https://plus.codes/7J4VXJG4+7J'],
    ['https://maps.google.com/?q=XJG4%2B7J+Bengaluru', 'mumbai'],
  ]) {
    assertPoint(search(q, cityId), { lat: 12.9757, lng: 77.6066 }, 'exact', q);
  }
});

test('a link that only names a place is searched for, and its view is no more than the area', () => {
  assert.equal(search('https://www.google.com/maps/dir/?api=1&destination=Cubbon+Park')[0].label, 'Cubbon Park');
  const q = 'https://www.google.com/maps/search/cafe/@12.9716,77.5946,14z';
  assertPoint(search(q), { lat: 12.9716, lng: 77.5946 }, 'area', q);
});

test('a short link is refused with its reason', () => {
  for (const q of ['https://maps.app.goo.gl/AbCd123', 'maps.app.goo.gl/AbCd123', 'Cafe https://goo.gl/maps/xyz']) {
    assert.throws(() => search(q), { code: 'LINK_WITHOUT_POINT' }, q);
  }
});

test('the numbers of an address are not a point', () => {
  for (const q of ['12/77, 80 Feet Road, Koramangala', '12,34, 77,56 Koramangala', 'Plot 12.5, 80.2 Koramangala']) {
    assert.notEqual(search(q)[0].kind, 'pin', q);
  }
});

test('any mix of links’ and points’ pieces gives places or that refusal', () => {
  const pieces = `https://x.in geo: /maps/dir/ /maps/place/ ?q= &ll= @ !3d !4d % %2 + , ° ' " N E 12.97 77.59 999.99 XJG4 7J XXXXXXXX+XX /`;
  fc.assert(
    fc.property(fc.array(fc.constantFrom(' ', ...pieces.split(' ')), { maxLength: 14 }), (parts) => {
      try {
        for (const place of search(parts.join(''))) assert.ok(Number.isFinite(place.lat + place.lng));
      } catch (error) {
        assert.equal(error.code, 'LINK_WITHOUT_POINT', error.stack);
      }
    }),
    { seed: 1, numRuns: 1_000 },
  );
});
