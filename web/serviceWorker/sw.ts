import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { addClientListeners } from './clientListeners';

declare const self: ServiceWorkerGlobalScope;

// Only built files are cached. API requests match no route, and the sign-in
// pages are outside the worker's scope, /app/.
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));

addClientListeners(self);
