import '../../test/app/britishLocale';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { samples } from '../../dev/gallery/samples';
import { PlatformContext } from '../platform/platform';
import { Dashboard } from './Dashboard';
import { dashboardText } from './dashboardText';

const platform = {
  openLink: jest.fn(),
  sharing: { saveFile: jest.fn(async () => 'shared') },
};
const onAction = jest.fn();

afterEach(() => jest.clearAllMocks());

async function show(components, placeholders = []) {
  render(
    <PlatformContext value={platform}>
      <Dashboard
        components={components}
        placeholders={placeholders}
        onAction={onAction}
      />
    </PlatformContext>,
  );
  await act(async () => {});
}

const tile = (title: string) => within(screen.getAllByLabelText(title)[0]);
const press = (name, scope = screen) =>
  fireEvent.press(scope.getByRole('button', { name }));

async function showChart() {
  await show(samples.Answer);
  const layout = { width: 330, height: 210 };
  fireEvent(screen.getByTestId('plot'), 'layout', { nativeEvent: { layout } });
  return screen.getByRole('slider');
}

test('puts the answer first and sources last, and holds places for the rest', async () => {
  const [lead, metric] = samples.Answer;
  await show([samples.Answer.at(-1), metric, lead], samples.Answer);
  expect(
    screen.getAllByRole('heading').map(({ props }) => props.children),
  ).toEqual(['In short', 'Forecast for January', 'Sources']);
  expect(screen.getAllByLabelText('Loading')).toHaveLength(6);
});

test('a broken or unknown component spoils only its own tile', async () => {
  await show(samples.Cards);
  expect(screen.getAllByText(/can’t be shown/)).toHaveLength(2);
  expect(screen.getByText(/not checked against a source/)).toBeVisible();
});

test("a mark shows its source's number and only its own quotes", async () => {
  await show(samples.Answer);
  const marks = tile('Key dates').getAllByRole('button', { name: /^Source 1/ });
  fireEvent.press(marks[1]);
  const sheet = tile('Grant scheme widened from April');
  expect(sheet.getByText('“The scheme runs until 2030.”')).toBeVisible();
  expect(sheet.queryByText(/From 1 April/)).toBeNull();
  press('Open page');
  expect(platform.openLink).toHaveBeenCalledWith('https://example.org/grant');
});

test('lists each source once, cited ones first', async () => {
  await show(samples.Cards);
  const [, file, journal, snippet] = tile('Sources').getAllByRole('button');
  expect(file).toHaveTextContent(/^1Tenancy agreementlease.pdf · pages 2, 7/);
  expect(snippet).toHaveTextContent(/5 Jan 2027 · only a snippet was read/);
  fireEvent.press(journal);
  expect(onAction).toHaveBeenCalledWith(
    expect.objectContaining({ kind: 'open_journal_entry', targetId: 'entry' }),
  );
});

test('writes metrics with their direction in words, and a year as a year', async () => {
  await show(samples.Metrics);
  for (const text of [
    '£1,250',
    /Down £75/,
    /Up 0.2 points/,
    '2027',
    'No change',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('a screen reader hears a summary and steps through the points', async () => {
  const chart = await showChart();
  expect(chart).toHaveAccessibleName(
    /lowest 205 kWh \(Jul 2026\), highest 612 kWh \(Jan 2026\)/,
  );
  fireEvent(chart, 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(chart).toHaveAccessibilityValue({ text: 'Jan 2026, Usage 612 kWh' });
});

test('a tap shows the tooltip until a scroll cancels a touch', async () => {
  const chart = await showChart();
  fireEvent(chart, 'responderRelease', {
    nativeEvent: { locationX: 329, locationY: 50 },
  });
  expect(chart).toHaveAccessibilityValue({
    text: 'Jun 2027, Forecast 219 kWh (116–322)',
  });
  fireEvent(chart, 'touchCancel');
  expect(
    screen.queryByTestId('tooltip', { includeHiddenElements: true }),
  ).toBeNull();
});

test("exports a chart's data from the full view", async () => {
  await show(samples.Answer);
  press('Expand Electricity use');
  await act(async () => {});
  fireEvent.press(screen.getByRole('radio', { name: 'Data' }));
  press('Export CSV');
  expect(platform.sharing.saveFile).toHaveBeenCalledWith({
    name: 'Electricity use.csv',
    mimeType: 'text/csv',
    text: expect.stringContaining('"2027-02",,561,502,620'),
  });
});

test('copies a dashboard as text, numbered as on screen', () => {
  const text = dashboardText(samples.Answer);
  expect(text).toMatch(/^In short\nExpect .* heat pumps\. \[1\]\n\n/);
  expect(text).toContain('624 kWh\nUp 28 kWh since December');
  expect(text).toContain('Feb 2027\t561\t502\t620');
  expect(text).toContain('Key dates\n18 Dec 2026: New rules published [2]');
  expect(text).toMatch(
    /\[2\] How to apply \(example.com · 18 Dec 2026\)\nhttps:\S+$/,
  );
});
