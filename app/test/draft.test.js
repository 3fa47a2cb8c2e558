import AsyncStorage from '@react-native-async-storage/async-storage';
import { useDraftStore } from '../src/store/draftStore';
import { createDeviceStore } from '../src/store/riderData';
import { carriedOn } from '../src/utils/carriedOn';

const save = (name, state, version) => AsyncStorage.setItem(name, JSON.stringify({ state, version }));

test('a saved store takes its own version, upgrades one that it knows, and refuses any other', async () => {
  const warned = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const upgrades = { 1: ({ old }) => ({ value: old }) };
  const loaded = [];
  for (const version of [2, 1, 3]) {
    const store = createDeviceStore(() => ({ value: 'fresh' }), { name: 'sample', version: 2, upgrades });
    await save('device.sample', { value: 'current', old: 'upgraded' }, version);
    await store.persist.rehydrate();
    loaded.push(store.getState().value);
  }
  expect(loaded).toEqual(['current', 'upgraded', 'fresh']);
  expect(warned).toHaveBeenCalledTimes(1);
  warned.mockRestore();
});

describe('the draft', () => {
  const draft = useDraftStore.getState;
  const place = (lat) => ({ label: `At ${lat}`, lat, lng: 72.8 });

  test('keeps its choices for another pickup or the same drop, and drops them for another drop', () => {
    draft().reset();
    draft().setPlace('drop', place(19));
    draft().change({ promoText: 'SAVE10' });
    draft().setPlace('pickup', place(19.1));
    draft().setPlace('drop', place(19));
    expect(draft().promoText).toBe('SAVE10');
    draft().setPlace('drop', place(18.9));
    expect(draft().promoText).toBe('');
  });

  test('is not opened again after half an hour', async () => {
    const promoAfter = async (minutes) => {
      draft().reset();
      await save('rider.draft', { draft: { promoText: 'SAVE10' }, savedAt: Date.now() - minutes * 60_000 }, 1);
      await useDraftStore.persist.rehydrate();
      return draft().promoText;
    };
    expect([await promoAfter(29), await promoAfter(31)]).toEqual(['SAVE10', '']);
  });
});

test('an offer is carried on only by renewals made while it lived, with no worse term', () => {
  const offer = (id, madeAtS, earlier, terms) => ({
    ...{ id, earlier, fare: 100, etaMin: 5, plate: 'A', carClass: 'sedan', ...terms },
    createdAt: new Date(madeAtS * 1000).toISOString(),
    expiresAtMs: (madeAtS + 30) * 1000,
  });
  const first = offer('first', 0, null);
  const became = (latest) => carriedOn('first', latest).id;

  expect(became(offer('third', 50, offer('second', 25, first), { fare: 99 }))).toBe('third');
  expect(became(offer('late', 30, first))).toBe('first');
  for (const worse of [{ fare: 101 }, { etaMin: 6 }, { plate: 'B' }]) {
    expect(became(offer('third', 20, offer('second', 10, first, worse)))).toBe('first');
  }
  expect(carriedOn('another', first)).toBeNull();
});
