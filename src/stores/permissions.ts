import {
  pageSchema,
  toolPermissionSchema,
  type Decision,
  type ToolPermission,
} from '@binnacle/protocol';
import { createStore, type StoreApi } from 'zustand';
import type { HttpClient } from '../api/http';
import type { Cache } from './cache';
import { createCachedReply } from './cachedReply';
import type { Collection, CollectionState } from './collection';
import type { Sync } from './sync';

export interface Permissions {
  /** Every tool that the server has, with the user's decision. */
  store: StoreApi<CollectionState<ToolPermission>>;
  decide(tool: string, decision: Decision): Promise<void>;
  refreshTools(): Promise<void>;
}

export function createPermissions(
  http: HttpClient,
  cache: Cache,
  sync: Sync,
  decisions: Collection<ToolPermission>,
): Permissions {
  const store = createStore<CollectionState<ToolPermission>>(() => ({
    items: [],
    loaded: false,
  }));
  const tools = createCachedReply(
    http,
    cache,
    '/permissions',
    pageSchema(toolPermissionSchema),
  );

  function combine(): void {
    const { reply } = tools.store.getState();
    const decided = decisions.store.getState().items;
    if (reply) {
      const items = reply.items.map(item => {
        const { decision, updatedAt } =
          decided.find(({ tool }) => tool === item.tool) ?? item;
        return { ...item, decision, updatedAt };
      });
      store.setState({ items, loaded: true });
    }
  }
  tools.store.subscribe(combine);
  decisions.store.subscribe(combine);

  return {
    store,
    async decide(tool, decision) {
      await http.put(
        `/permissions/${tool}`,
        { decision },
        toolPermissionSchema,
      );
      await sync.pull();
    },
    refreshTools: tools.refresh,
  };
}
