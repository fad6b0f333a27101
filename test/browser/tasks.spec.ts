import type { Page } from '@playwright/test';
import type { TestServer } from '../testServer';
import { expectAccessible } from './accessibility';
import { answerPrompt, askInNewConversation, finishedAnswer } from './asking';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import { waitForServiceWorker } from './serviceWorker';

const PROMPT = 'What is the weather in Oslo today?';
const TIMEZONE = 'Europe/London';
const DAILY_TASK = {
  prompt: PROMPT,
  recurrence: 'daily',
  timeOfDay: '08:00',
  timezone: TIMEZONE,
};
const TWO_MINUTES_MS = 120_000;

test.use({
  permissions: ['notifications'],
  serviceWorkers: 'allow',
  timezoneId: TIMEZONE,
});

const getPromptField = (page: Page) =>
  page.getByRole('textbox', { name: 'What should the assistant do?' });
const getTaskCard = (page: Page) => page.getByRole('group', { name: PROMPT });

function getTimeInTwoMinutes({ clock }: TestServer) {
  return new Date(clock.now().getTime() + TWO_MINUTES_MS).toLocaleTimeString(
    'en-GB',
    { timeStyle: 'short', timeZone: TIMEZONE },
  );
}

async function fillNewTask(page: Page) {
  await getButton(page, 'Tasks').click();
  await getButton(page, 'New task').click();
  await getPromptField(page).fill(PROMPT);
}

function listNotifications(page: Page) {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    const notifications = await registration.getNotifications();
    return notifications.map(({ title, body }) => ({ title, body }));
  });
}

test('Acceptance check 9: Scheduled task', async ({
  page,
  server,
  account: _account,
}) => {
  await fillNewTask(page);
  await page
    .getByLabel('Time', { exact: true })
    .fill(getTimeInTwoMinutes(server));
  await getButton(page, 'Save task').click();
  await getButton(page, 'Always allow Weather lookup').click();
  await expect(page.getByText('Allowed', { exact: true })).toBeVisible();
  await getButton(page, 'Done').click();

  server.clock.advance(TWO_MINUTES_MS);

  const banner = page.getByRole('alert', { name: 'Task finished' });
  await banner.getByRole('button', { name: 'Open' }).click();
  await expect(await finishedAnswer(page)).toContainText(/Scheduled for.*°C/);
  await expect
    .poll(() => listNotifications(page))
    .toEqual([{ title: 'Task finished', body: PROMPT }]);
});

test('clicking the system notification opens the conversation', async ({
  page,
  context,
  server,
  account,
}) => {
  await account.allow('weather.lookup');
  const timeOfDay = getTimeInTwoMinutes(server);
  const task = await account.post('/tasks', { ...DAILY_TASK, timeOfDay });
  await getButton(page, 'Tasks').click();
  await getTaskCard(page).waitFor();
  await waitForServiceWorker(page);
  server.clock.advance(TWO_MINUTES_MS);
  await expect.poll(() => listNotifications(page)).toHaveLength(1);

  // Playwright cannot click a system notification, so the test dispatches its event.
  await context.serviceWorkers()[0]!.evaluate(async () => {
    const worker: any = globalThis;
    const [notification] = await worker.registration.getNotifications();
    const event = Object.assign(new Event('notificationclick'), {
      notification,
      // focus() rejects without a real click.
      waitUntil: (promise: Promise<void>) => promise.catch(() => {}),
    });
    worker.dispatchEvent(event);
  });

  await expect(page).toHaveURL(new RegExp(task.conversationId));
});

test('a run that needs an undecided tool notifies and prompts', async ({
  page,
  server,
  account,
}) => {
  const timeOfDay = getTimeInTwoMinutes(server);
  await account.post('/tasks', { ...DAILY_TASK, timeOfDay });
  await getButton(page, 'Tasks').click();
  await getTaskCard(page).waitFor();
  server.clock.advance(TWO_MINUTES_MS);

  const banner = page.getByRole('alert', { name: 'Task needs permission' });
  await banner.getByRole('button', { name: 'Open' }).click();
  await answerPrompt(page, 'Weather lookup', 'Allow once');
  await expect(await finishedAnswer(page)).toContainText('°C');
});

test('the Next run preview equals the server’s next run', async ({
  page,
  account,
}) => {
  await account.allow('weather.lookup');
  await fillNewTask(page);
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByRole('radio', { name: 'Day 28' }).click();
  const preview = await page.getByText(/ at 08:00$/).innerText();
  await getButton(page, 'Save task').click();
  await expect(getTaskCard(page)).toContainText(`Next run: ${preview}`);
});

test('Repeat on a schedule prefills the prompt and conversation', async ({
  page,
  account,
}) => {
  await account.allow('weather.lookup');
  await askInNewConversation(page, PROMPT);
  await getButton(page, 'Repeat on a schedule').click();
  await getButton(page, 'Save task').click();
  const [conversation] = (await account.get('/conversations')).items;
  await expect
    .poll(() => account.get('/tasks'))
    .toMatchObject({
      items: [{ prompt: PROMPT, conversationId: conversation.id }],
    });
});

test('leaving the editor with unsaved input asks for confirmation', async ({
  page,
  account: _account,
}) => {
  await fillNewTask(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByText('No tasks yet')).toBeVisible();
});

test('a once task in the past shows an error', async ({
  page,
  account: _account,
}) => {
  await fillNewTask(page);
  await page.getByRole('radio', { name: 'Once' }).click();
  await page.getByLabel('Date', { exact: true }).fill('2020-01-01');
  await expect(page.getByRole('alert')).toHaveText('That time has passed.');
});

test.describe('with a saved task', () => {
  test.beforeEach(async ({ page, account }) => {
    await account.post('/tasks', {
      ...DAILY_TASK,
      recurrence: 'weekly',
      weekday: 1,
    });
    await getButton(page, 'Tasks').click();
    await getTaskCard(page).waitFor();
  });

  test('the switch pauses it', async ({ page }) => {
    await getTaskCard(page).getByRole('switch').click();
    await expect(getTaskCard(page)).toContainText('Paused');
  });

  test('deleting its conversation explains the pause', async ({
    page,
    account,
  }) => {
    const [task] = (await account.get('/tasks')).items;
    await account.delete(`/conversations/${task.conversationId}`);
    await expect(getTaskCard(page)).toContainText(
      'its conversation was deleted',
    );
  });

  test.describe('that another device changes while the editor is open', () => {
    const OTHER_PROMPT = 'What is the weather in Bergen today?';
    const EDITED_PROMPT = 'What is the weather in Leeds today?';

    test.beforeEach(async ({ page, account }) => {
      await getButton(page, `Edit task: ${PROMPT}`).click();
      await getPromptField(page).waitFor();
      const [task] = (await account.get('/tasks')).items;
      await account.patch(`/tasks/${task.id}`, { prompt: OTHER_PROMPT });
    });

    async function saveConflictingPrompt(page: Page) {
      await getPromptField(page).fill(EDITED_PROMPT);
      await getButton(page, 'Save task').click();
      await expect(page.getByRole('alert')).toContainText(OTHER_PROMPT);
    }

    test('saving another field keeps both edits', async ({ page, account }) => {
      await page.getByLabel('Time', { exact: true }).fill('09:30');
      await getButton(page, 'Save task').click();
      await expect
        .poll(() => account.get('/tasks'))
        .toMatchObject({
          items: [{ prompt: OTHER_PROMPT, timeOfDay: '09:30' }],
        });
    });

    test('the other prompt is shown before a second save replaces it', async ({
      page,
      account,
    }) => {
      await saveConflictingPrompt(page);
      await getButton(page, 'Save task').click();
      await expect
        .poll(() => account.get('/tasks'))
        .toMatchObject({ items: [{ prompt: EDITED_PROMPT }] });
    });

    test('a second save is refused if the prompt changed again', async ({
      page,
      account,
    }) => {
      await saveConflictingPrompt(page);
      const [task] = (await account.get('/tasks')).items;
      await account.patch(`/tasks/${task.id}`, { prompt: 'Rain in York?' });
      await getButton(page, 'Save task').click();
      await expect(page.getByRole('alert')).toContainText('Rain in York?');
    });
  });

  test('the editor deletes it', async ({ page }) => {
    await getButton(page, `Edit task: ${PROMPT}`).click();
    await getButton(page, 'Delete task').click();
    await getButton(page, 'Delete').click();
    await expect(page.getByText('No tasks yet')).toBeVisible();
  });

  test('the list meets WCAG AA', ({ page }) => expectAccessible(page));

  test('the editor meets WCAG AA', async ({ page }) => {
    await getButton(page, `Edit task: ${PROMPT}`).click();
    await getPromptField(page).waitFor();
    await expectAccessible(page);
  });
});
