import { signIn as signInToApi } from '../apiClient';
import { reservePort } from '../reservePort';
import { startOutsideProvider } from '../outsideProvider';
import {
  spawnServer,
  startProductionServer,
  type ProductionServer,
} from '../productionServer';
import { answerPrompt, askInNewConversation, finishedAnswer } from './asking';
import { BUILD_FOLDER } from './buildFolder';
import { expect, test as base } from './fixtures';
import { signInByMail } from './mailedSignIn';
import { continueButton, expectSignedIn, freshAddress } from './signIn';

const QUESTION = 'What changed in heat pump grants?';

const test = base.extend<{ production: ProductionServer }>({
  async production({ server }, provide) {
    const production = await startProductionServer(BUILD_FOLDER, {
      ...server.standIns.env,
      MODEL_URL: server.model.url,
    });
    await provide(production);
    await production.close();
  },
});

test.use({ serviceWorkers: 'allow' });

test('the production build answers a question after sign-in over SMTP', async ({
  page,
  production,
}) => {
  await signInByMail(page, production);

  await askInNewConversation(page, QUESTION);
  await answerPrompt(page, 'Web research', 'Allow once');

  await expect(await finishedAnswer(page)).toContainText(/[1-9] sources read/);
});

test('the production build parses an attachment with its bundled dependencies', async ({
  page,
  production,
}) => {
  const tokensPromise = page
    .waitForResponse('**/auth/token')
    .then(response => response.json());
  const email = freshAddress();
  await signInByMail(page, production, email);
  const client = await signInToApi(production, email, await tokensPromise);
  const form = new FormData();
  form.set('file', new Blob(['item,price\nrope,12\nflag,8\n']), 'prices.csv');

  const { id } = await client.post('/attachments', form);

  await expect
    .poll(() => client.get(`/attachments/${id}`))
    .toMatchObject({ state: 'ready', tables: [{ rowCount: 2 }] });
});

test('the production build has no test login route', async ({
  request,
  production,
}) => {
  const response = await request.post(`${production.url}/dev/sign-in`);

  expect(response.status()).toBe(404);
});

test('a run interrupted by SIGTERM is completed by the next process', async ({
  page,
  server,
  production,
}) => {
  server.scriptModel(() => new Promise(() => {}));
  await signInByMail(page, production);
  await askInNewConversation(page, QUESTION);
  await expect.poll(server.model.openConnections).toBe(1);

  expect(await production.stop('SIGTERM')).toBe(0);
  server.scriptModel();
  const nextProcess = await spawnServer(BUILD_FOLDER, production.env);

  try {
    await answerPrompt(page, 'Web research', 'Allow once');
    await expect(await finishedAnswer(page)).toContainText(
      /[1-9] sources read/,
    );
  } finally {
    await nextProcess.stop();
  }
});

test('the production build signs in through an external OIDC provider', async ({
  page,
  server,
}) => {
  const PORT = String(await reservePort());
  const provider = await startOutsideProvider(
    `http://localhost:${PORT}/auth/callback`,
    {
      path: '/realms/home',
      authMethods: ['client_secret_basic'],
      profile: { name: 'The Owner', email: 'owner@example.org' },
    },
  );
  const production = await startProductionServer(BUILD_FOLDER, {
    ...server.standIns.env,
    ...provider.env,
    PORT,
  });

  try {
    await page.goto(production.url);
    await continueButton(page).click();

    await expectSignedIn(page);
    await page.goto(`${production.url}/app/settings`);
    await expect(page.getByText('The Owner').first()).toBeVisible();
  } finally {
    await production.close();
    provider.close();
  }
});
