import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';

function failWithUnknownModel() {
  throw new Error('model "missing" not found');
}

test('Services, opened from Settings, lists each running service as answering', async ({
  page,
  account: _account,
}) => {
  await page.goto('/app/settings');
  await page.getByRole('button', { name: /^Services/ }).click();

  for (const name of ['Language model', 'Web search', 'Weather']) {
    await expect(page.getByRole('group', { name })).toContainText('Answering');
  }
});

test.describe('with a failing model server', () => {
  test.beforeEach(async ({ page, server, account: _account }) => {
    server.scriptModel(failWithUnknownModel);
    await page.goto('/app/settings/services');
    await expect(page.getByRole('alert')).toContainText('Check MODEL_NAME');
  });

  test('the screen meets WCAG AA', ({ page }) => expectAccessible(page));

  test('Check again shows that the server has recovered', async ({
    page,
    server,
  }) => {
    server.scriptModel();

    await page.getByRole('button', { name: 'Check again' }).click();

    await expect(
      page.getByRole('group', { name: 'Language model' }),
    ).toContainText('Answering');
  });
});
