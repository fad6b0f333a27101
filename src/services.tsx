import {
  createContext,
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { HttpClient } from './api/http';
import { openWebSocket } from './api/link';
import { showToast } from './components';
import type { Platform } from './platform/platform';
import { createAccountData, type AccountData } from './stores/accountData';
import { createCache } from './stores/cache';
import { isAccountDeleted } from './stores/deletion';
import {
  createSession,
  type SessionState,
  type SessionStore,
} from './stores/session';
import { createTaskAlerts, type TaskAlerts } from './stores/taskAlerts';
import { releaseStoredGrant } from './stores/workspace';

interface Services extends AccountData {
  platform: Platform;
  session: SessionStore;
  http: HttpClient;
  taskAlerts: TaskAlerts;
}

interface AppServices {
  /** Replaced whenever the signed-in account changes. */
  current: StoreApi<Services>;
  /** Restores the sign-in and follows it. Returns the way to stop. */
  start(): () => void;
}

export function createServices(platform: Platform): AppServices {
  const { session, http } = createSession(platform);

  function build(userId = ''): Services {
    const data = createAccountData({
      http,
      cache: createCache(platform.storage, userId),
      openLink: handlers => openWebSocket(http.url('/socket'), handlers),
      uploadFile: request => platform.files.uploadFile(request),
      workspaceAccess: platform.workspace,
      onRefusal: message => showToast(message, 'danger'),
      onSignedOut(reason, deviceId) {
        const { account, end } = session.getState();
        if (!deviceId || deviceId === account?.deviceId) {
          void end(reason);
        }
      },
    });
    const taskAlerts = createTaskAlerts(data, platform.notifications);
    return { platform, session, http, taskAlerts, ...data };
  }

  const current = createStore(() => build());

  function openAccount(): (() => void) | undefined {
    const { account } = session.getState();
    current.setState(build(account?.userId));
    return account && current.getState().keepCurrent();
  }

  /** An expired session keeps its data for the next sign-in, unless the account was deleted. */
  async function clearLocalData({
    reason,
    userId,
  }: NonNullable<SessionState['ended']>): Promise<void> {
    if (reason !== 'expired' || (await isAccountDeleted(http, userId))) {
      const cache = createCache(platform.storage, userId);
      await releaseStoredGrant(cache, platform.workspace);
      await cache.wipe();
      await platform.notifications.clearNotifications();
    }
  }

  function start(): () => void {
    let closeAccount = openAccount();
    const unsubscribe = session.subscribe(({ account, ended }, before) => {
      if (account?.deviceId !== before.account?.deviceId) {
        closeAccount?.();
        closeAccount = openAccount();
      }
      if (ended && ended !== before.ended) {
        clearLocalData(ended).catch(console.warn);
      }
    });
    const removeNetworkListener = platform.addNetworkListener?.(() => {
      if (session.getState().account) {
        current.getState().connection.reconnect();
      }
    });
    void session.getState().start();
    return () => {
      removeNetworkListener?.();
      unsubscribe();
      closeAccount?.();
    };
  }

  return { current, start };
}

const ServicesContext = createContext<Services | undefined>(undefined);

export function ServicesProvider({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactElement {
  useEffect(() => services.start(), [services]);
  const value = useStore(services.current);
  return <ServicesContext value={value}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices needs a ServicesProvider above it.');
  }
  return services;
}
