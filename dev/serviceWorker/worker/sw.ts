// Vite serves source modules on demand, so there is no precache manifest. This worker
// is network-first, which keeps hot updates working, and discovers modules by crawling.
import { addClientListeners } from '../../../web/serviceWorker/clientListeners';

declare const self: ServiceWorkerGlobalScope;

const CACHE_NAME = 'development';
const INDEX_PATH = '/app/';
const ASSET_PATH_PATTERN = /(?<=["'])\/app\/[^"'\s\\]+/g;

async function fetchAndCache(
  url: string,
  request?: Request,
): Promise<Response> {
  const response = await fetch(request ?? url);
  if (response.ok) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(url, response.clone());
  }
  return response;
}

async function cacheModuleGraph(): Promise<void> {
  // Iterating a Set also visits the entries added during iteration.
  const paths = new Set([INDEX_PATH]);
  for (const path of paths) {
    const source = await (await fetchAndCache(path)).text();
    source.match(ASSET_PATH_PATTERN)?.forEach(match => paths.add(match));
  }
}

async function handleRequest(request: Request): Promise<Response> {
  const url = request.mode === 'navigate' ? INDEX_PATH : request.url;
  try {
    return await fetchAndCache(url, request);
  } catch {
    return (await caches.match(url)) ?? Response.error();
  }
}

self.addEventListener('install', event => event.waitUntil(cacheModuleGraph()));
self.addEventListener('fetch', event => {
  if (event.request.url.startsWith(self.registration.scope)) {
    event.respondWith(handleRequest(event.request));
  }
});

addClientListeners(self);
