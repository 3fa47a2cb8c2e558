import { loadTypeface } from '../lib/typeface';
import { untilReconnected } from '../store/connectionStore';
import { loadLateStores } from '../store/riderData';

const RETRY_MS = 2000;

export async function importRidingStage() {
  loadTypeface('₹').catch(console.warn);
  try {
    const stage = await import('./ridingStage');
    await loadLateStores();
    return stage;
  } catch (error) {
    if (error.name !== 'AsyncRequireError') throw error;
    await untilReconnected(RETRY_MS);
    return importRidingStage();
  }
}
