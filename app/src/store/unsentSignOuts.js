import { signOutVault } from '../lib/tokenVault';
import { api } from '../services/api';
import { useConnectionStore } from './connectionStore';

// A keystore entry is small. One that is pushed out ends at its rider's next sign-in, or when unused for long.
const MOST_KEPT = 20;

const readTokens = async () => (await signOutVault.read())?.split(' ') ?? [];
const keepTokens = (tokens) => (tokens.length > 0 ? signOutVault.write(tokens.join(' ')) : signOutVault.erase());

let edits = Promise.resolve();
/** One edit at a time, so that none undoes another. */
const editTokens = (edit) => (edits = edits.then(async () => keepTokens(edit(await readTokens()))).catch(console.warn));

async function send(token) {
  try {
    await api.post('/auth/sign-out', {}, { token });
  } catch (refusal) {
    if (refusal.retryable) return;
  }
  await editTokens((tokens) => tokens.filter((other) => other !== token));
}

/** Tells the server of each sign-out that it has not heard of yet. */
export const sendSignOuts = () =>
  readTokens()
    .then((tokens) => Promise.all(tokens.map(send)))
    .catch(console.warn);

/** Keeps the token until the server has ended its session. */
export async function queueSignOut(token) {
  await editTokens((tokens) => [...tokens, token].slice(-MOST_KEPT));
  sendSignOuts();
}

useConnectionStore.subscribe((now, before) => now.online && !before.online && sendSignOuts());
