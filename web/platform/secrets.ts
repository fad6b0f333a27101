import { createStore, del, get, set } from 'idb-keyval';
import type { Secrets } from '../../src/platform/secrets';

interface Sealed {
  /** Not extractable: the browser uses it for this origin, but shows it to no script. */
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

const NAME = 'binnacle-secrets';
const store = createStore(NAME, 'secrets');
const otherTabs = new BroadcastChannel(NAME);

/** The access token is never written down. */
let access: string | undefined;

async function seal(text: string): Promise<Sealed> {
  const key = await crypto.subtle.generateKey(
    { name: 'AES-GCM', length: 256 },
    false,
    ['encrypt', 'decrypt'],
  );
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const bytes = new TextEncoder().encode(text);
  const data = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, bytes);
  return { key, iv, data };
}

async function unseal({ key, iv, data }: Sealed): Promise<string> {
  const bytes = await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, data);
  return new TextDecoder().decode(bytes);
}

export const webSecrets: Secrets = {
  async get(name) {
    if (name === 'access') {
      return access;
    }
    const sealed = await get<Sealed>(name, store);
    return sealed && unseal(sealed);
  },
  async set(name, value) {
    if (name === 'access') {
      access = value;
      return;
    }
    await set(name, await seal(value), store);
    otherTabs.postMessage(name);
  },
  async remove(name) {
    if (name === 'access') {
      access = undefined;
      return;
    }
    await del(name, store);
    otherTabs.postMessage(name);
  },
  exclusively: work => navigator.locks.request(NAME, work),
  onChange: listener => otherTabs.addEventListener('message', listener),
};
