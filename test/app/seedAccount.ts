import { v4 as uuid } from 'uuid';
import { answer } from '../../dev/gallery/samples/answer';
import { events } from './runScripts';
import type { ScriptedServer } from './scriptedServer';

const INSTANT = '2027-01-07T10:00:00.000Z';

export const SEEDED_IDS = {
  attachmentId: uuid(),
  conversationId: uuid(),
  entryId: uuid(),
  taskId: uuid(),
};

function seedConversation(server: ScriptedServer) {
  const { conversationId } = SEEDED_IDS;
  server.putConversation({ id: conversationId, title: 'Heat pumps' });
  const { run } = server.ask(conversationId, 'Is a heat pump worth it?');
  const componentEvents = answer.map(component => ({
    type: 'component' as const,
    component: { ...component, id: uuid(), messageId: run.messageId },
  }));
  server.replay([
    events.started,
    events.stepStarted,
    ...componentEvents,
    events.stepDone,
    events.completed,
  ]);
}

function seedCollections(server: ScriptedServer) {
  const putItem = (kind, fields) => {
    const timestamps = { createdAt: INSTANT, updatedAt: INSTANT };
    const item = { id: uuid(), ...timestamps, ...fields };
    server.put(kind, item.id, item);
  };
  putItem('account', {
    id: server.account.userId,
    oidcSubject: 'subject',
    displayName: 'owner',
    email: 'owner@example.org',
    memoryEnabled: true,
    deletionStatus: 'none',
  });
  putItem('journal', {
    id: SEEDED_IDS.entryId,
    revision: uuid(),
    date: '2027-01-07',
    title: 'Winter walk',
    body: 'Along the canal.',
    mood: 4,
    tags: ['outdoors'],
    versionCount: 0,
  });
  putItem('memories', { text: 'Lives in Leeds', sourceConversationId: null });
  putItem('tasks', {
    id: SEEDED_IDS.taskId,
    userId: server.account.userId,
    prompt: 'Weather in Oslo',
    conversationId: SEEDED_IDS.conversationId,
    recurrence: 'daily',
    timeOfDay: '07:00',
    timezone: 'Europe/Oslo',
    active: true,
    nextRunAt: INSTANT,
    lastRunAt: INSTANT,
    lastStatus: 'ok',
    lastRunState: 'completed',
  });
  putItem('formatHandlers', {
    mimeType: 'application/gpx+xml',
    formatName: 'GPX track',
    version: 1,
    status: 'active',
    code: 'function parse() {}',
  });
}

function seedRoutes({ routes, account }: ScriptedServer) {
  routes['GET /attachments/:id'] = ({ id }) => ({
    id,
    messageId: null,
    fileName: 'bills.csv',
    mimeType: 'text/csv',
    sizeBytes: 2048,
    storageRef: 'memory/bills',
    state: 'ready',
    tables: [
      {
        name: 'bills',
        rowCount: 0,
        columns: [{ name: 'Amount', type: 'number', sum: 0 }],
        notes: [],
      },
    ],
    members: [],
  });
  routes['POST /attachments/:id/excerpt'] = () => ({
    text: 'Quarterly bills',
    hasTextBefore: false,
    hasTextAfter: false,
  });
  const auditEntry = {
    seq: 1,
    userId: account.userId,
    at: INSTANT,
    actor: 'agent',
    agent: 'research',
    tool: 'research.web',
    action: 'tool.use',
    outcome: 'allowed',
    detail: {},
    personal: null,
    prevHash: '0'.repeat(64),
    hash: '1'.repeat(64),
  };
  routes['GET /audit'] = () => ({ items: [auditEntry] });
  const device = {
    id: uuid(),
    platform: 'desktop',
    signedInAt: INSTANT,
    lastSeenAt: INSTANT,
  };
  routes['GET /devices'] = () => ({ items: [device] });
  routes['GET /services/:id/status'] = () => ({
    state: 'available',
    latencyMs: 0,
  });
}

/** Gives every screen one record to render. */
export function seedAccount(server: ScriptedServer) {
  server.catalogue.tools = [
    {
      tool: 'research.web',
      agent: 'research',
      name: 'Web research',
      purpose: 'Searches the web.',
      decision: 'allowed',
      updatedAt: INSTANT,
    },
  ];
  seedConversation(server);
  seedCollections(server);
  seedRoutes(server);
}
