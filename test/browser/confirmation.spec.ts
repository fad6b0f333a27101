import { createProbeTools, planOf } from '../probeTools';
import { expectAccessible } from './accessibility';
import { startAppServer } from './appServer';
import { askInNewConversation, finishedAnswer } from './asking';
import { expect, test } from './fixtures';
import { getButton } from './locators';

const DERIVED_QUERY = 'knee pain after running';

const probes = createProbeTools();
const modelReplies: Record<string, unknown> = {
  plan: planOf(['journal.read', 'diary'], ['research.web', 'the topic', [1]]),
  arguments: { text: DERIVED_QUERY },
};

function getSearchQueries(userId: string) {
  return probes
    .callsOf(userId)
    .filter(({ tool }) => tool === 'research.web')
    .map(({ text }) => text);
}

test.use({
  async server({}, provide) {
    const server = await startAppServer({
      createTools: probes.createTools,
      script: ({ name }) => modelReplies[name],
    });
    await provide(server);
    await server.close();
  },
});

test.beforeEach(async ({ page, account }) => {
  await account.allow('journal.read', 'research.web');
  await askInNewConversation(page, 'Look up what I wrote about');
});

test('Confirm sends the journal-derived query that the sheet shows', async ({
  page,
  account,
}) => {
  const sheet = page.getByRole('dialog', { name: 'Confirm action' });
  await expect(sheet).toContainText(DERIVED_QUERY);
  await expectAccessible(page);
  await getButton(sheet, 'Confirm').click();
  await expect
    .poll(() => getSearchQueries(account.userId))
    .toEqual([DERIVED_QUERY]);
});

test('Reject sends no journal-derived query', async ({ page, account }) => {
  await getButton(page, 'Reject').click();
  await finishedAnswer(page);
  expect(getSearchQueries(account.userId)).toEqual([]);
});
