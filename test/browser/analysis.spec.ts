import type { Locator } from '@playwright/test';
import { getSamplePath } from '../sampleFiles';
import {
  answerPrompt,
  finishedAnswer,
  openNewConversation,
  send,
} from './asking';
import { attachFiles, createFilePayload } from './attaching';
import { expect, test } from './fixtures';

function getTile(answer: Locator, title: string) {
  return answer.getByRole('group', { name: title, exact: true });
}

test('Acceptance check 7: Spreadsheet analysis', async ({ page, account }) => {
  await account.allow('files.read');
  const values = [100, 112, 119, 133, 138, 152, 161, 168, 182, 189, 203, 209];
  const rows = values.map(
    (value, index) => `2026-${String(index + 1).padStart(2, '0')},${value}`,
  );
  await openNewConversation(page);
  await attachFiles(
    page,
    createFilePayload('sales.csv', ['Month,Sales', ...rows].join('\n')),
  );
  await send(page, 'Forecast the next 3 months');
  await answerPrompt(page, 'Forecast', 'Allow once');

  const chart = getTile(await finishedAnswer(page), 'Sales');
  await expect(chart.getByRole('checkbox')).toHaveText([/Actual/, /Forecast/]);
  await chart.getByRole('slider').press('End');
  await expect(chart.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    'Mar 2027, Forecast 240 (237–243)',
  );
});

test('a forecast, the weather and research share one dashboard', async ({
  page,
  account,
}) => {
  await account.allow('data.forecast', 'weather.lookup', 'research.web');
  await openNewConversation(page);
  await attachFiles(page, getSamplePath('meter-readings.csv'));
  await send(
    page,
    'Forecast my electricity use, check this week’s weather in Leeds, and find out what changed in heat pump grants.',
  );

  const answer = await finishedAnswer(page);
  await expect(getTile(answer, 'In short')).toContainText(/kWh.*Leeds.*grant/s);
  await expect(getTile(answer, 'Forecast for January 2027')).toContainText(
    'kWh',
  );
  await expect(
    getTile(answer, 'Electricity use').getByRole('checkbox', {
      name: 'Forecast',
    }),
  ).toBeAttached();
  await expect(getTile(answer, 'Sources')).toContainText(/heat pump grant/i);
});

test('a follow-up reuses the attached spreadsheet', async ({
  page,
  account,
}) => {
  await account.allow('data.analyse');
  await openNewConversation(page);
  await attachFiles(
    page,
    createFilePayload(
      'costs.csv',
      'Date,Cost\n2026-02-14,£10\n2026-03-02,£25\n2026-03-20,£5',
    ),
  );
  await send(page, 'What is the total cost?');
  await expect(getTile(await finishedAnswer(page), 'Total Cost')).toContainText(
    '£40',
  );

  await send(page, 'only March?');
  const tile = getTile(
    page.getByRole('article', { name: 'Answer' }),
    'Total Cost, March',
  );
  await expect(tile).toContainText('£30');
  await tile.getByRole('button', { name: 'How this was computed' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    /costs\.csv.*2 of 3 rows.*SELECT/,
  );
});
