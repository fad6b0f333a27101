import type { Memory, Run } from '@binnacle/protocol';
import { beforeEach, describe, expect, test } from 'vitest';
import { signIn, type ApiClient } from '../apiClient';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();
let user: ApiClient;
let conversationId: string;
beforeEach(async () => {
  user = await signIn(server);
  await user.allow('weather.lookup');
  await setMemoryEnabled(true);
  conversationId = (await user.post('/conversations', {})).id;
});

const setMemoryEnabled = (memoryEnabled: boolean) =>
  user.patch('/me', { memoryEnabled });
const addMemory = (text: string): Promise<Memory> =>
  user.post('/memories', { text });
const listMemories = async (): Promise<Memory[]> =>
  (await user.get('/memories')).items;
const getPayloads = (run: Run) => run.components.map(({ payload }) => payload);
const getPrompts = () =>
  server.model.requests.map(({ input }) => input).join('\n');

/** Asks in the test's conversation. Afterwards `getPrompts` covers only this question. */
function ask(question: string) {
  server.model.requests.length = 0;
  return user.answer(question, { conversationId });
}

async function deleteAllMemories() {
  for (const { id } of await listMemories()) {
    await user.delete(`/memories/${id}`);
  }
}

describe('POST /memories', () => {
  const text = 'I cycle';

  test('stores sourceConversationId', async () => {
    await user.post('/memories', {
      text,
      sourceConversationId: conversationId,
    });
    expect(await listMemories()).toMatchObject([
      { sourceConversationId: conversationId },
    ]);
  });

  test('returns 404 for another user’s conversation', async () => {
    const otherUser = await signIn(server);
    const { id } = await otherUser.post('/conversations', {});
    const memory = { text, sourceConversationId: id };
    expect((await user.request('POST', '/memories', memory)).status).toBe(404);
  });
});

describe('remembering', () => {
  test('a stated fact is stored with its conversation', async () => {
    await ask('I live in Bergen.');
    expect(await listMemories()).toMatchObject([
      { text: 'I live in Bergen', sourceConversationId: conversationId },
    ]);
  });

  test('the answer shows what was remembered', async () => {
    expect(getPayloads(await ask('I live in Bergen.'))).toMatchObject([
      { title: 'Remembered', body: 'I live in Bergen' },
    ]);
  });

  test('it takes no model call beyond the plan', async () => {
    await ask('I use Fahrenheit. What is the weather in Oslo?');
    expect(await listMemories()).toHaveLength(1);
    expect(server.model.requests.map(({ name }) => name)).toEqual(['plan']);
  });

  test('a new fact replaces only the one it contradicts', async () => {
    await addMemory('I live in Bergen');
    await addMemory('I use Fahrenheit');
    await ask('I moved to Oslo.');
    expect(await listMemories()).toMatchObject([
      { text: 'I moved to Oslo' },
      { text: 'I use Fahrenheit' },
    ]);
  });

  test('a repeated fact is stored once', async () => {
    await ask('I am vegetarian');
    await ask('Remember that I am vegetarian.');
    expect(await listMemories()).toHaveLength(1);
  });

  test('a fact that the message does not state is dropped', async () => {
    const remember = [{ text: 'I bank with Contoso', replaces: null }];
    const plan = {
      language: 'en',
      steps: [],
      remember,
      ask: null,
      write: false,
      title: 'Hello',
    };
    server.scriptModel(({ name }) => (name === 'plan' ? plan : undefined));
    expect((await ask('Hello')).state).toBe('completed');
    expect(await listMemories()).toEqual([]);
  });

  test('each write is audited, without its text', async () => {
    await ask('I live in Bergen.');
    const [{ id }] = await listMemories();
    await user.patch(`/memories/${id}`, { text: 'I live in Bergen, Norway' });
    await deleteAllMemories();
    const entries = (await user.audit()).filter(
      ({ detail }) => detail.memoryId === id,
    );
    expect(entries.map(({ actor, action }) => `${actor} ${action}`)).toEqual([
      'agent memory.create',
      'user memory.update',
      'user memory.delete',
    ]);
    expect(JSON.stringify(entries)).not.toContain('Bergen');
  });
});

describe('a request to forget', () => {
  test('deletes only the memory that it names', async () => {
    await addMemory('I am allergic to peanuts');
    await addMemory('I live in Bergen');
    await ask('Forget that I am allergic to peanuts.');
    expect(await listMemories()).toMatchObject([{ text: 'I live in Bergen' }]);
  });

  test('shows what was forgotten', async () => {
    await addMemory('I live in Bergen');
    expect(getPayloads(await ask('Forget where I live'))).toMatchObject([
      { title: 'Forgotten', body: 'I live in Bergen' },
    ]);
  });

  test('changes nothing if no memory matches', async () => {
    const memory = await addMemory('I live in Bergen');
    await ask('Forget that I own a boat');
    expect(await listMemories()).toEqual([memory]);
  });
});

describe('recall', () => {
  test('a home town fills in the place', async () => {
    await addMemory('I live in Bergen');
    expect(
      JSON.stringify(getPayloads(await ask('What’s the weather?'))),
    ).toContain('Bergen');
  });

  test('a preference changes the units', async () => {
    await addMemory('I use Fahrenheit');
    expect(getPayloads(await ask('Weather in Oslo'))).toContainEqual(
      expect.objectContaining({ unit: '°F' }),
    );
  });
});

describe('in the same conversation', () => {
  beforeEach(async () => {
    await ask('I live in Bergen.');
    await ask('What’s the weather?');
    await ask('And tomorrow?');
  });

  test('a live memory reaches the prompt through earlier turns', async () => {
    await ask('Make it shorter');
    expect(getPrompts()).toContain('"places":["Bergen"]');
  });

  test.each([
    ['deleted', deleteAllMemories],
    ['switched off', () => setMemoryEnabled(false)],
    ['forgotten', () => ask('Forget that I live in Bergen')],
    ['contradicted', () => ask('I moved to Oslo.')],
    [
      'edited',
      async () => {
        const [{ id }] = await listMemories();
        await user.patch(`/memories/${id}`, { text: 'I live in Oslo' });
      },
    ],
  ])('a memory that was %s reaches no prompt', async (_name, revokeMemory) => {
    await revokeMemory();
    expect((await ask('Make it shorter')).state).toBe('completed');
    expect(getPrompts()).not.toContain('Bergen');
  });
});

test('a memory deleted during a run is out of its next prompt', async () => {
  await addMemory('I live in Bergen');
  server.scriptModel(({ name }) =>
    name === 'plan' ? deleteAllMemories() : undefined,
  );
  await ask('Where do I live?');
  const mentions = server.model.requests.map(({ name, input }) => [
    name,
    input.includes('Bergen'),
  ]);
  expect(mentions).toEqual([
    ['plan', true],
    ['reply', false],
  ]);
});

describe('while memory is off', () => {
  beforeEach(() => setMemoryEnabled(false).then(() => {}));

  test('a request to remember stores nothing and offers the switch', async () => {
    const run = await ask('Remember that I live in Bergen');
    expect(getPayloads(run)).toMatchObject([
      { action: { kind: 'enable_memory' } },
    ]);
    expect(await listMemories()).toEqual([]);
  });

  test('a declined fact is not used later in the conversation', async () => {
    await ask('Remember that I live in Bergen');
    await ask('What’s the weather?');
    expect(getPrompts()).not.toContain('Bergen');
  });

  test('a memory cannot be added', async () => {
    await expect(addMemory('I live in Bergen')).rejects.toThrow('memory_off');
  });
});

test.each(['', ' ', 'x'.repeat(501)])(
  'invalid text is refused (case %#)',
  async text => {
    await expect(addMemory(text)).rejects.toThrow('"code":"invalid"');
  },
);

test.each(['PATCH', 'DELETE'])(
  '%s of another user’s memory is a 404',
  async method => {
    const { id } = await addMemory('I live in Bergen');
    const otherUser = await signIn(server);
    const response = await otherUser.request(method, `/memories/${id}`, {
      text: 'Changed',
    });
    expect(response.status).toBe(404);
  },
);

describe('a scheduled run', () => {
  async function runScheduled(prompt: string) {
    server.model.requests.length = 0;
    const schedule = {
      recurrence: 'once',
      timeOfDay: '07:00',
      timezone: 'UTC',
    };
    const task = await user.post('/tasks', {
      ...schedule,
      prompt,
      conversationId,
    });
    server.clock.set(task.nextRunAt);
    await expect
      .poll(async () => (await user.get('/tasks')).items[0].lastStatus)
      .not.toBeNull();
  }

  test.each([true, false])(
    'reads memories only if memoryEnabled (%s)',
    async isEnabled => {
      await addMemory('I live in Bergen');
      await setMemoryEnabled(isEnabled);
      await runScheduled('What’s the weather?');
      expect(getPrompts().includes('Bergen')).toBe(isEnabled);
    },
  );

  test('writes no memory', async () => {
    await runScheduled('I use Fahrenheit. What is the weather in Oslo?');
    expect(await listMemories()).toEqual([]);
  });
});
