import {
  DELETION_REQUESTED_CODE,
  noticeReplySchema,
  type FormatHandler,
  type Notice,
  type ServerFrame,
  type SignOutReason,
  type User,
} from '@binnacle/protocol';
import { AppState } from 'react-native';
import { createConnection, type Connection } from '../api/connection';
import type { HttpClient } from '../api/http';
import type { Link, LinkHandlers } from '../api/link';
import type { Files } from '../platform/files';
import type { WorkspaceAccess } from '../platform/workspace';
import { createAsk, type Ask } from './ask';
import { createAttachments, type Attachments } from './attachments';
import { advanceAuditCheckpoint } from './auditCheckpoint';
import type { Cache } from './cache';
import { createCachedReply, type CachedReply } from './cachedReply';
import type { Collection } from './collection';
import { createCollections } from './collections';
import { createConversations, type Conversations } from './conversations';
import { createDeletion, type Deletion } from './deletion';
import { createDeviceActions, type DeviceActions } from './deviceActions';
import { createDrafts, type Drafts } from './drafts';
import { createJournal, type Journal } from './journal';
import { createMemories, type Memories } from './memories';
import { createPermissions, type Permissions } from './permissions';
import { createSync, type Sync } from './sync';
import { createTasks, type Tasks } from './tasks';
import { createThreads, type Threads } from './threads';
import { createWorkspace, type Workspace } from './workspace';

const SYNC_EVERY_MS = 60_000;

export interface AccountData {
  connection: Connection;
  sync: Sync;
  account: Collection<User>;
  attachments: Attachments;
  conversations: Conversations;
  formatHandlers: Collection<FormatHandler>;
  journal: Journal;
  memories: Memories;
  tasks: Tasks;
  permissions: Permissions;
  notice: CachedReply<{ notice?: Notice }>;
  threads: Threads;
  drafts: Drafts;
  ask: Ask;
  deletion: Deletion;
  workspace: Workspace;
  deviceActions: DeviceActions;
  /** Resolves to the `seq` at which the log diverges from this device's checkpoint, if any. */
  advanceAuditCheckpoint(): Promise<number | undefined>;
  /** Reads the cache and follows the server. Returns the way to stop. */
  keepCurrent(): () => void;
}

interface AccountParts {
  http: HttpClient;
  cache: Cache;
  openLink(handlers: LinkHandlers): Link;
  uploadFile: Files['uploadFile'];
  workspaceAccess?: WorkspaceAccess;
  onSignedOut(reason: SignOutReason, deviceId?: string): void;
  /** The server refused a background request, such as a `stop` frame or a queued deletion. */
  onRefusal(message: string): void;
}

/** Built anew for each sign-in, so a late reply can't reach another account. */
export function createAccountData({
  http,
  cache,
  openLink,
  uploadFile,
  workspaceAccess,
  onSignedOut,
  onRefusal,
}: AccountParts): AccountData {
  const collections = createCollections(cache);
  const threads = createThreads(http, cache);
  const drafts = createDrafts(cache);
  const sync = createSync(http, cache, collections, ({ conversations }) => {
    conversations.deleted.forEach(threads.removeThread);
    conversations.deleted.forEach(drafts.discard);
  });
  const attachments = createAttachments({
    http,
    sync,
    drafts,
    collection: collections.attachments,
    uploadFile,
  });
  const journal = createJournal({
    http,
    cache,
    sync,
    collection: collections.journal,
    onConflict: onRefusal,
  });
  const permissions = createPermissions(
    http,
    cache,
    sync,
    collections.permissions,
  );
  const notice = createCachedReply(http, cache, '/notice', noticeReplySchema);
  const deletion = createDeletion(http, cache);
  const connection = createConnection({
    openLink,
    accessToken: http.accessToken,
    onFrame,
  });
  const workspace = createWorkspace(http, cache, workspaceAccess);
  const deviceActions = createDeviceActions({
    http,
    cache,
    workspace,
    sendFrame: connection.send,
    runWithLock: workspaceAccess?.runWithLock,
  });

  function refreshAll(): void {
    void sync.pull();
    void journal.flushQueue();
    void permissions.refreshTools();
    void notice.refresh();
    void deletion.loadStatus();
    void workspace.syncGrant();
    // On failure the checkpoint stays where it is, and the next call continues from it.
    advanceAuditCheckpoint(http, cache).catch(() => undefined);
    threads.runs.catchUp();
  }

  function onFrame(frame: ServerFrame): void {
    if ('runId' in frame) {
      threads.runs.receive(frame);
    } else if (frame.type === 'ready') {
      refreshAll();
    } else if (frame.type === 'changed') {
      void sync.pull();
    } else if (frame.type === 'pong') {
      // An upload can fail while the socket survives, so that no `ready` follows.
      void journal.flushQueue();
    } else if (frame.type === 'device_request') {
      void deviceActions.handleRequest(frame.promptId);
    } else if (frame.type === 'signed_out') {
      onSignedOut(frame.reason, frame.deviceId);
    } else if (
      frame.type === 'error' &&
      frame.error.code !== DELETION_REQUESTED_CODE
    ) {
      onRefusal(frame.error.message);
    }
  }

  function reconnectAndRefresh(): void {
    connection.check();
    refreshAll();
  }

  function refreshIfForeground(): void {
    if (AppState.currentState === 'active') {
      reconnectAndRefresh();
    }
  }

  function keepCurrent(): () => void {
    void drafts.restore();
    reconnectAndRefresh();
    const timer = setInterval(refreshIfForeground, SYNC_EVERY_MS);
    const foreground = AppState.addEventListener('change', refreshIfForeground);
    return () => {
      clearInterval(timer);
      foreground.remove();
      connection.close();
      journal.close();
      attachments.uploads.getState().forEach(attachments.cancelUpload);
      cache.close();
    };
  }

  return {
    connection,
    sync,
    account: collections.account,
    attachments,
    conversations: createConversations(http, sync, collections.conversations),
    formatHandlers: collections.formatHandlers,
    journal,
    memories: createMemories(http, sync, collections.memories),
    tasks: createTasks(http, sync, collections.tasks),
    permissions,
    notice,
    threads,
    drafts,
    ask: createAsk(http, drafts, threads),
    deletion,
    workspace,
    deviceActions,
    advanceAuditCheckpoint: () => advanceAuditCheckpoint(http, cache),
    keepCurrent,
  };
}
